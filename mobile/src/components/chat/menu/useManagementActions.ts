import type { Message } from '@homefolk/contract';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useRouteMutation } from '../../../queries';
import { useChannel } from '../../../queries/chat/channels';
import { useMessageMutation } from '../../../queries/chat/messages';
import { useSheets, useToast, type SheetAction } from '../../ui';

/** The rows for pinning, closing a poll and deleting, as far as the viewer's rights allow. */
export function useManagementActions(
  message: Message,
  isOwn: boolean,
): SheetAction[] {
  const { t } = useTranslation(['chat', 'common']);
  const { confirm } = useSheets();
  const { showError } = useToast();
  const channel = useChannel(message.channelId).data;
  const pin = useRouteMutation('PUT /channels/:id/pin', {
    invalidates: ['channels'],
    onError: showError,
  });
  const deletion = useRouteMutation('DELETE /messages/:id', {
    invalidates: ['messages'],
    onError: showError,
  });
  const pollClosure = useMessageMutation(
    'POST /messages/:id/close-poll',
    showError,
  );
  const params = { id: message.id };
  const actions: SheetAction[] = [];

  async function closePoll() {
    const isConfirmed = await confirm({
      title: t('poll.close'),
      message: t('poll.closeWarning'),
      confirmLabel: t('poll.close'),
    });
    if (isConfirmed) {
      pollClosure.mutate({ params });
    }
  }

  async function deleteMessage() {
    const isConfirmed = await confirm({
      title: t('menu.delete'),
      message: t('menu.deleteWarning'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ params });
    }
  }

  if (channel?.canPin) {
    const isPinned = channel.pinnedMessage?.id === message.id;
    actions.push({
      label: isPinned ? t('menu.unpin') : t('menu.pin'),
      icon: isPinned ? PinOff : Pin,
      onPress: () =>
        pin.mutate({
          params: { id: channel.id },
          body: { messageId: isPinned ? null : message.id },
        }),
    });
  }
  if (isOwn && message.poll && !message.poll.isClosed) {
    actions.push({ label: t('poll.close'), icon: Lock, onPress: closePoll });
  }
  if (isOwn || channel?.isAdmin) {
    actions.push({
      label: t('menu.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: deleteMessage,
    });
  }
  return actions;
}
