import { SECOND_MS } from '@homefolk/contract/rules/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n';
import { Button, type ButtonProps } from '../../ui';

const RESEND_DELAY_SEC = 30;

/** Counts down from mount by the wall clock, because timers stop while the member reads their mail. */
function useRemainingSeconds(durationSec: number): number {
  const [remainingSec, setRemainingSec] = useState(durationSec);
  useEffect(() => {
    const deadline = Date.now() + durationSec * SECOND_MS;
    const timer = setInterval(() => {
      const remainingMs = Math.max(deadline - Date.now(), 0);
      setRemainingSec(Math.round(remainingMs / SECOND_MS));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [durationSec]);
  return remainingSec;
}

/** Stays disabled for a delay after it mounts. */
export function ResendButton(
  props: Pick<ButtonProps, 'isLoading' | 'onPress'>,
) {
  const { t } = useTranslation('accounts');
  const { formatDuration } = useFormatters();
  const remainingSec = useRemainingSeconds(RESEND_DELAY_SEC);
  const isWaiting = remainingSec > 0;

  return (
    <Button
      {...props}
      variant="plain"
      label={
        isWaiting
          ? t('code.resendIn', { duration: formatDuration(remainingSec) })
          : t('code.resend')
      }
      isDisabled={isWaiting}
    />
  );
}
