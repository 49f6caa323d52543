/** Each type has a toggle in the settings, in this order. */
export const NOTIFICATION_TYPES = [
  'message',
  'request',
  'accepted',
  'new_nearby_member',
  'comment',
  'like',
  'meetup',
  'moderation',
  'account',
] as const;

export const NOTIFICATION_TARGET_TYPES = [
  'user',
  'discover',
  'request',
  'channel',
  'group',
  'post',
  'comment',
  'moderation_notice',
  'verification',
  'privacy_controls',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
export type NotificationTargetType = (typeof NOTIFICATION_TARGET_TYPES)[number];

/** Each event has its own sentence. Its `type` selects the toggle, and its `targetType` the screen. */
export const NOTIFICATION_EVENTS = {
  member_joined_nearby: { type: 'new_nearby_member', targetType: 'user' },
  more_joined_nearby: { type: 'new_nearby_member', targetType: 'discover' },
  request_received: { type: 'request', targetType: 'request' },
  request_accepted: { type: 'accepted', targetType: 'channel' },
  group_join_requested: { type: 'request', targetType: 'group' },
  group_join_accepted: { type: 'accepted', targetType: 'channel' },
  group_invited: { type: 'request', targetType: 'request' },
  message_received: { type: 'message', targetType: 'channel' },
  group_message_received: { type: 'message', targetType: 'channel' },
  post_liked: { type: 'like', targetType: 'post' },
  post_commented: { type: 'comment', targetType: 'comment' },
  comment_replied: { type: 'comment', targetType: 'comment' },
  comment_marked_helpful: { type: 'comment', targetType: 'comment' },
  meetup_guest_requested: { type: 'meetup', targetType: 'post' },
  meetup_guest_joined: { type: 'meetup', targetType: 'post' },
  meetup_guest_approved: { type: 'meetup', targetType: 'post' },
  meetup_changed: { type: 'meetup', targetType: 'post' },
  meetup_cancelled: { type: 'meetup', targetType: 'post' },
  meetup_abandoned: { type: 'meetup', targetType: 'post' },
  meetup_reminder: { type: 'meetup', targetType: 'post' },
  moderation_notice: { type: 'moderation', targetType: 'moderation_notice' },
  verification_approved: { type: 'moderation', targetType: 'verification' },
  verification_rejected: { type: 'moderation', targetType: 'verification' },
  private_browsing_ended: { type: 'account', targetType: 'privacy_controls' },
} as const;

export type NotificationEvent = keyof typeof NOTIFICATION_EVENTS;

/** The unread count stops here. */
export const MAX_UNREAD_NOTIFICATION_COUNT = 100;

interface SentenceSource {
  event: NotificationEvent;
  actor: { firstName: string } | null;
  groupName: string | null;
  count: number;
}

/** Returns the key and the values of a sentence in the `notificationText` namespace, for the list and for a push. */
export function getNotificationSentence(
  { event, actor, groupName, count }: SentenceSource,
  defaultGroupName: string,
) {
  const names = {
    name: actor?.firstName ?? '',
    group: groupName || defaultGroupName,
  };
  return event === 'post_liked' && count > 1
    ? {
        key: 'post_liked_by_several' as const,
        values: { ...names, count: count - 1 },
      }
    : { key: event, values: { ...names, count } };
}
