import { SECOND_MS } from '@homefolk/contract/rules/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../theme';
import { Button, Text, type ButtonProps } from '../../ui';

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

/** Shows a countdown from mount, and the button once it ends. */
export function ResendButton(
  props: Pick<ButtonProps, 'isLoading' | 'onPress'>,
) {
  const { t } = useTranslation('accounts');
  const { formatDuration } = useFormatters();
  const remainingSec = useRemainingSeconds(RESEND_DELAY_SEC);

  return remainingSec > 0 ? (
    <Text color="inkSoft" align="center" style={styles.countdown}>
      {t('code.resendIn', { duration: formatDuration(remainingSec) })}
    </Text>
  ) : (
    <Button {...props} variant="plain" label={t('code.resend')} />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.lg },
});
