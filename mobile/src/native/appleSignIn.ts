import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import type { AppleCredential, IdentitySignIn } from '../device';
import type { AppleWebClient } from './buildSettings';

async function signInOnIos(): Promise<AppleCredential> {
  const { identityToken, nonce, authorizationCode, fullName } =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // Apple omits the name unless FULL_NAME is the first scope.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple returned no identityToken or authorizationCode');
  }
  return {
    idToken: identityToken,
    nonce,
    authorizationCode,
    firstName: fullName?.givenName ?? undefined,
  };
}

async function signInOnAndroid(
  webClient: AppleWebClient,
): Promise<AppleCredential> {
  // Each `configure` call generates a new nonce.
  appleAuthAndroid.configure({
    ...webClient,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
  });
  const {
    id_token: idToken,
    nonce,
    code,
    user,
  } = await appleAuthAndroid.signIn();
  if (!idToken || !nonce) {
    throw new Error('Apple returned no id_token or nonce');
  }
  return {
    idToken,
    nonce,
    authorizationCode: code,
    redirectUri: webClient.redirectUri,
    firstName: user?.name?.firstName,
  };
}

/** The library reports a cancellation in `error.code` on iOS, and in `error.message` on Android. */
function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return Platform.OS === 'ios'
    ? 'code' in error && error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

function ignoreCancellation(error: unknown): null {
  if (isCancellation(error)) {
    return null;
  }
  throw error;
}

/** Returns `undefined` on Android if the build has no `webClient`. */
export function createAppleSignIn(
  webClient: AppleWebClient | undefined,
): IdentitySignIn<AppleCredential> | undefined {
  if (Platform.OS === 'ios') {
    return { requestCredential: () => signInOnIos().catch(ignoreCancellation) };
  }
  if (!webClient) {
    return undefined;
  }
  return {
    requestCredential: () =>
      signInOnAndroid(webClient).catch(ignoreCancellation),
  };
}
