import { useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../device';
import { createUploadableJpeg } from './imageResizer';

export function FrontCamera({ ref, style, onReady, onError }: ViewfinderProps) {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: 'off' },
        {},
      );
      // Face detection on iOS ignores the EXIF orientation, so the pixels must be upright.
      return createUploadableJpeg(encodeURI(`file://${filePath}`));
    },
  }));

  return (
    <Camera
      isActive
      device="front"
      outputs={[photoOutput]}
      orientationSource="interface"
      // Android's default surface cannot be clipped to rounded corners.
      implementationMode="compatible"
      resizeMode="cover"
      style={style}
      onStarted={onReady}
      onError={onError}
    />
  );
}
