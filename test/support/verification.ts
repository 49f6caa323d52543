import type { MediaRef } from '@homefolk/contract';
import { createJpeg } from './mediaFiles';
import type { TestMember } from './testServer';

/** Submits a selfie in the pose that the server picks, and returns the upload. */
export async function submitTestSelfie({
  api,
}: Pick<TestMember, 'api'>): Promise<MediaRef> {
  const { poseCode } = await api.request('POST /verification/pose', {
    body: {},
  });
  const selfie = await api.uploadMedia(await createJpeg());
  await api.request('POST /verification', {
    body: { selfieKey: selfie.key, poseCode },
  });
  return selfie;
}
