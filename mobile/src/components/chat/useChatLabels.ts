import type { Channel, Message } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { useGroupName } from '../groups/useGroupName';

export function useChatLabels() {
  const { t } = useTranslation('chat');
  const getGroupName = useGroupName();

  return {
    getChannelName({ group, peer }: Channel): string {
      return group
        ? getGroupName(group)
        : (peer?.firstName ?? t('memberUnavailable'));
    },

    /** The message as one line: its text, or its type if it has none. */
    getSummary({ type, body }: Pick<Message, 'type' | 'body'>): string {
      const isMedia = type === 'image' || type === 'video';
      return isMedia && body === ''
        ? t(`types.${type}`)
        : body.replace(/\s+/g, ' ');
    },

    getSystemText(
      senderName: string,
      { event, subject }: NonNullable<Message['system']>,
    ): string {
      return t(`system.${event}`, {
        name: senderName,
        subject: subject?.firstName ?? t('memberUnavailable'),
      });
    },
  };
}
