import type { PoseCode } from '@homefolk/contract/rules/verification';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocalMedia } from '../../device';
import { useAppNavigation } from '../../navigation';
import { useIsOnline } from '../../queries';
import { useSubmitSelfie } from '../../queries/verification/useSelfie';
import { isApiError } from '../../services/apiError';
import { radii } from '../../theme';
import { Picture } from '../media';
import { Button, useToast } from '../ui';

interface SelfieConfirmationProps {
  selfie: LocalMedia;
  poseCode: PoseCode;
  onRetake: () => void;
}

export function SelfieConfirmation({
  selfie,
  poseCode,
  onRetake,
}: SelfieConfirmationProps) {
  const { t } = useTranslation('verification');
  const navigation = useAppNavigation();
  const { showError, showToast } = useToast();
  const isOnline = useIsOnline();
  const submission = useSubmitSelfie(poseCode);

  function handleError(error: Error) {
    if (isApiError(error, 'invalid_input')) {
      showToast(t('selfie.poseExpired'), { kind: 'info' });
      onRetake();
    } else {
      showError(error);
    }
  }

  return (
    <>
      <Picture
        media={selfie}
        size="full"
        aspectRatio={1}
        label={t('selfie.title')}
        style={styles.selfie}
      />
      <Button
        label={t('selfie.send')}
        isLoading={submission.isPending}
        isDisabled={!isOnline}
        onPress={() =>
          submission.mutate(selfie, {
            onSuccess: () => navigation.goBack(),
            onError: handleError,
          })
        }
      />
      <Button
        label={t('selfie.retake')}
        variant="plain"
        isDisabled={submission.isPending}
        onPress={onRetake}
      />
    </>
  );
}

const styles = StyleSheet.create({
  selfie: { marginBottom: 'auto', borderRadius: radii.card },
});
