import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useDevice,
  type LocalMedia,
  type ViewfinderHandle,
} from '../../device';
import { radii } from '../../theme';
import { Button, Notice, useToast } from '../ui';

/** Calls `onCapture` with a photo in which the phone found exactly one face. */
export function SelfieCamera({
  onCapture,
}: {
  onCapture: (selfie: LocalMedia) => void;
}) {
  const { t } = useTranslation('verification');
  const { selfieCamera, faceDetector } = useDevice();
  const { showToast } = useToast();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<
    'starting' | 'ready' | 'failed'
  >('starting');
  const capture = useMutation({
    async mutationFn(viewfinder: ViewfinderHandle) {
      const selfie = await viewfinder.capturePhoto();
      return { selfie, faceCount: await faceDetector.countFaces(selfie) };
    },
    onSuccess({ selfie, faceCount }) {
      if (faceCount === 1) {
        onCapture(selfie);
      } else {
        showToast(
          faceCount === 0 ? t('selfie.noFace') : t('selfie.severalFaces'),
          { kind: 'error' },
        );
      }
    },
    onError: () => showToast(t('selfie.cameraFailed'), { kind: 'error' }),
  });

  if (cameraStatus === 'failed') {
    return <Notice tone="alert" message={t('selfie.cameraFailed')} />;
  }
  return (
    <>
      <View style={styles.frame}>
        <selfieCamera.Viewfinder
          ref={viewfinderRef}
          style={StyleSheet.absoluteFill}
          onReady={() => setCameraStatus('ready')}
          onError={() => setCameraStatus('failed')}
        />
      </View>
      <Button
        label={t('selfie.capture')}
        icon={Camera}
        isDisabled={cameraStatus !== 'ready'}
        isLoading={capture.isPending}
        onPress={() =>
          viewfinderRef.current && capture.mutate(viewfinderRef.current)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
