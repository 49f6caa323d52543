import type { Message } from '@homefolk/contract';
import Forward from 'lucide-react-native/icons/forward';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../queries';
import { useCopyActions } from '../../shared/useCopyActions';
import { useSafetyActions } from '../../safety/useSafetyActions';
import { ActionSheet, useSheets, type SheetAction } from '../../ui';
import { QuoteLines } from '../../shared/QuoteLines';
import { ForwardSheet } from './ForwardSheet';
import { ReactionPicker } from './ReactionPicker';
import { useManagementActions } from './useManagementActions';

interface MessageMenuProps {
  message: Message;
  onReply: (message: Message) => void;
  onEdit: (message: Message) => void;
  /** Called after the viewer reports or blocks the sender. */
  onSenderHidden?: () => void;
}

export function MessageMenu({
  message,
  onReply,
  onEdit,
  onSenderHidden,
}: MessageMenuProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { showSheet } = useSheets();
  const isOwn = message.senderId === useMe().id;
  const copyActions = useCopyActions(message.body);
  const managementActions = useManagementActions(message, isOwn);
  const safetyActions = useSafetyActions({
    targetType: 'message',
    targetId: message.id,
    member: { id: message.senderId, firstName: message.senderName },
    onHidden: onSenderHidden,
  });

  if (message.deleted) {
    return <ActionSheet actions={safetyActions} />;
  }

  const canEdit = isOwn && !message.poll && !message.isForwarded;
  const actions: SheetAction[] = [
    { label: t('menu.reply'), icon: Reply, onPress: () => onReply(message) },
    ...copyActions,
    ...(canEdit
      ? [
          {
            label: t('common:edit'),
            icon: Pencil,
            onPress: () => onEdit(message),
          },
        ]
      : []),
    {
      label: t('menu.forward'),
      icon: Forward,
      onPress: () =>
        showSheet(close => (
          <ForwardSheet messageId={message.id} onClose={close} />
        )),
    },
    ...managementActions,
    ...safetyActions,
  ];
  return (
    <ActionSheet
      actions={actions}
      renderHeader={close => (
        <>
          <QuoteLines title={message.senderName} message={message} />
          <ReactionPicker message={message} onPick={close} />
        </>
      )}
    />
  );
}
