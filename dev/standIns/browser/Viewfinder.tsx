import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import { useImperativeHandle, useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import type { ViewfinderProps } from '../../../mobile/src/device';
import { encodeJpeg, loadImage } from './blobMedia';

const SELFIE_SIZE_PX = 720;

function drawSelfie(): string {
  return createAvatar(openPeeps, {
    seed: 'selfie',
    size: SELFIE_SIZE_PX,
    face: ['smile'],
    maskProbability: 0,
    accessoriesProbability: 0,
    backgroundColor: ['cfe8dc'],
  }).toDataUri();
}

/** Shows and captures a drawn portrait in place of the front camera. */
export function Viewfinder({ ref, style, onReady }: ViewfinderProps) {
  const [selfieUri] = useState(drawSelfie);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () =>
      encodeJpeg(await loadImage(selfieUri), SELFIE_SIZE_PX, SELFIE_SIZE_PX),
  }));

  return (
    <View style={style}>
      <img src={selfieUri} alt="" style={imageStyle} onLoad={() => onReady()} />
    </View>
  );
}

const imageStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
