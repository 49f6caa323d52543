import type { NotificationItem } from '@homefolk/contract';
import type { AppNavigation } from '../../navigation';

export type NotificationTarget = Pick<
  NotificationItem,
  'targetType' | 'targetId' | 'parentId'
>;

/** Turns a target into a screen, for a row of the list, a tapped push and a push that started the app. */
export function openNotificationTarget(
  { navigate }: Pick<AppNavigation, 'navigate'>,
  { targetType, targetId, parentId }: NotificationTarget,
): void {
  const actions: Record<NotificationTarget['targetType'], () => void> = {
    user: () => navigate('Profile', { memberId: targetId }),
    discover: () => navigate('Discover'),
    request: () => navigate('Requests'),
    channel: () => navigate('Conversation', { channelId: targetId }),
    group: () => navigate('GroupInfo', { groupId: targetId }),
    post: () => navigate('Post', { postId: targetId }),
    comment: () =>
      parentId
        ? navigate('Post', { postId: parentId, commentId: targetId })
        : navigate('Notifications'),
    moderation_notice: () =>
      navigate('ModerationNotice', { noticeId: targetId }),
    verification: () => navigate('Verification'),
    privacy_controls: () => navigate('PrivacyControls'),
  };
  actions[targetType]();
}
