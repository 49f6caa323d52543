/** Each event has its own sentence. Its `type` selects the toggle, and its `targetType` the screen. */
export const NOTIFICATION_EVENTS = {
  member_joined_nearby: { type: 'new_nearby_member', targetType: 'user' },
  request_received: { type: 'request', targetType: 'request' },
  request_accepted: { type: 'accepted', targetType: 'channel' },
  group_join_requested: { type: 'request', targetType: 'group' },
  group_join_accepted: { type: 'accepted', targetType: 'channel' },
  group_invited: { type: 'request', targetType: 'request' },
  post_liked: { type: 'like', targetType: 'post' },
  post_commented: { type: 'comment', targetType: 'comment' },
  comment_replied: { type: 'comment', targetType: 'comment' },
  comment_marked_helpful: { type: 'comment', targetType: 'comment' },
  meetup_guest_requested: { type: 'meetup', targetType: 'post' },
  meetup_guest_joined: { type: 'meetup', targetType: 'post' },
  meetup_guest_approved: { type: 'meetup', targetType: 'post' },
  meetup_changed: { type: 'meetup', targetType: 'post' },
  meetup_cancelled: { type: 'meetup', targetType: 'post' },
  meetup_reminder: { type: 'meetup', targetType: 'post' },
  moderation_notice: { type: 'moderation', targetType: 'moderation_notice' },
  verification_approved: { type: 'moderation', targetType: 'verification' },
  verification_rejected: { type: 'moderation', targetType: 'verification' },
  private_browsing_ended: { type: 'account', targetType: 'privacy_controls' },
} as const;

export type NotificationEvent = keyof typeof NOTIFICATION_EVENTS;
