import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { GoogleCredential, IdentitySignIn } from '../device';
import type { GoogleClientIds } from './buildSettings';

export function createGoogleSignIn(
  clientIds: GoogleClientIds,
): IdentitySignIn<GoogleCredential> {
  return {
    async requestCredential() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      // Otherwise the library would sign the phone's next member in to this Google account.
      await GoogleSignin.signOut();
      const { idToken, user } = response.data;
      if (!idToken) {
        throw new Error(
          'Google returned no idToken. Check GOOGLE_WEB_CLIENT_ID.',
        );
      }
      return { idToken, firstName: user.givenName ?? undefined };
    },
  };
}
