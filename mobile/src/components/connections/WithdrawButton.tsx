import { useTranslation } from 'react-i18next';
import { useIsOnline, useRouteMutation } from '../../queries';
import { REQUEST_RESOURCES } from '../../queries/connections/requests';
import { Button, useSheets, useToast, type ButtonProps } from '../ui';

interface WithdrawButtonProps {
  requestId: string;
  size?: ButtonProps['size'];
}

export function WithdrawButton({ requestId, size }: WithdrawButtonProps) {
  const { t } = useTranslation('connections');
  const isOnline = useIsOnline();
  const { confirm } = useSheets();
  const { showError } = useToast();
  const withdraw = useRouteMutation('POST /requests/:id/withdraw', {
    invalidates: REQUEST_RESOURCES,
    onError: showError,
  });

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      title: t('withdraw.title'),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdraw.mutate({ params: { id: requestId } });
    }
  }

  return (
    <Button
      label={t('withdraw.action')}
      variant="secondary"
      size={size}
      isDisabled={!isOnline}
      isLoading={withdraw.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
