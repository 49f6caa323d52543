import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useRouteMutation } from '../../queries';
import { REQUEST_RESOURCES } from '../../queries/connections/requests';
import { useToast, type ButtonProps } from '../ui';
import { AnswerButtons } from './AnswerButtons';

interface RequestAnswerButtonsProps {
  requestId: string;
  /** An admin stays on the screen to answer the next request. Otherwise the new chat opens. */
  isJoinRequest?: boolean;
  size?: ButtonProps['size'];
}

export function RequestAnswerButtons({
  requestId,
  isJoinRequest,
  size,
}: RequestAnswerButtonsProps) {
  const { t } = useTranslation(['connections', 'groups']);
  const navigation = useAppNavigation();
  const { showToast, showError } = useToast();
  const input = { params: { id: requestId } };

  const accept = useRouteMutation('POST /requests/:id/accept', {
    invalidates: [...REQUEST_RESOURCES, 'connections', 'channels'],
    onSuccess({ chatChannelId }) {
      if (isJoinRequest) {
        showToast(t('groups:members.added'), { kind: 'success' });
      } else {
        navigation.navigate('Conversation', { channelId: chatChannelId });
      }
    },
    onError: showError,
  });
  const decline = useRouteMutation('POST /requests/:id/decline', {
    invalidates: REQUEST_RESOURCES,
    onSuccess: () => showToast(t('requests.declined'), { kind: 'info' }),
    onError: showError,
  });

  return (
    <AnswerButtons
      size={size}
      isAccepting={accept.isPending}
      isDeclining={decline.isPending}
      onAccept={() => accept.mutate(input)}
      onDecline={() => decline.mutate(input)}
    />
  );
}
