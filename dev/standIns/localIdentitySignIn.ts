import type { Device } from '../../mobile/src/device';

/** Stands in for the Apple and Google sheets. Each `subject` is one account at both providers. */
export function createLocalIdentitySignIns(
  subject: string,
  generateUuid: () => string,
): Pick<Device, 'appleSignIn' | 'googleSignIn'> {
  const createIdToken = () => `${subject}.${generateUuid()}.local`;
  return {
    appleSignIn: {
      requestCredential: async () => ({
        idToken: createIdToken(),
        nonce: generateUuid(),
        authorizationCode: generateUuid(),
      }),
    },
    googleSignIn: {
      requestCredential: async () => ({ idToken: createIdToken() }),
    },
  };
}
