import { Platform } from 'react-native';
import { createAppleSignIn } from '../../../mobile/src/native/appleSignIn';
import { createGoogleSignIn } from '../../../mobile/src/native/googleSignIn';
import { createNativeError, nativeModules } from './support/nativeModules';
import { describeOnPlatform } from './support/platform';

describe('Apple', () => {
  const appleSignIn = createAppleSignIn({
    clientId: 'app.homefolk.web',
    redirectUri: 'https://homefolk.test/apple',
  });
  const { nativeSignIn, response, cancellationError } = Platform.select({
    ios: {
      nativeSignIn: nativeModules.RNAppleAuthModule.performRequest,
      response: {
        identityToken: 'token',
        nonce: 'raw-nonce',
        authorizationCode: 'code',
        fullName: { givenName: 'Amara' },
      },
      cancellationError: createNativeError('1001'),
    },
    android: {
      nativeSignIn: nativeModules.RNAppleAuthModuleAndroid.signIn,
      response: {
        id_token: 'token',
        nonce: 'raw-nonce',
        code: 'code',
        user: { name: { firstName: 'Amara' } },
      },
      cancellationError: createNativeError(
        'EUNSPECIFIED',
        'E_SIGNIN_CANCELLED_ERROR',
      ),
    },
  });

  test('the credential has the token, raw nonce, code and first name', async () => {
    nativeSignIn.mockResolvedValue(response);

    expect(await appleSignIn.requestCredential()).toEqual({
      idToken: 'token',
      nonce: 'raw-nonce',
      authorizationCode: 'code',
      redirectUri: Platform.select({ android: 'https://homefolk.test/apple' }),
      firstName: 'Amara',
    });
  });

  test('a cancellation resolves to null', async () => {
    nativeSignIn.mockRejectedValue(cancellationError);

    expect(await appleSignIn.requestCredential()).toBeNull();
  });

  test('a failure is rejected', async () => {
    nativeSignIn.mockRejectedValue(createNativeError('1004'));

    await expect(appleSignIn.requestCredential()).rejects.toThrow('1004');
  });

  test('a response without a token is rejected', async () => {
    nativeSignIn.mockResolvedValue({ nonce: 'raw-nonce' });

    await expect(appleSignIn.requestCredential()).rejects.toThrow(
      'Apple returned no',
    );
  });
});

describe('Google', () => {
  const { RNGoogleSignin } = nativeModules;
  const googleSignIn = createGoogleSignIn({
    webClientId: 'web-client',
    iosClientId: 'ios-client',
  });
  const response = { idToken: 'token', user: { givenName: 'Amara' } };

  test('the credential has the token and first name', async () => {
    RNGoogleSignin.signIn.mockResolvedValue(response);

    expect(await googleSignIn.requestCredential()).toEqual({
      idToken: 'token',
      firstName: 'Amara',
    });
  });

  test('the Google session is not kept on the phone', async () => {
    RNGoogleSignin.signIn.mockResolvedValue(response);

    await googleSignIn.requestCredential();

    expect(RNGoogleSignin.signOut).toHaveBeenCalled();
  });

  test('a cancellation resolves to null', async () => {
    RNGoogleSignin.signIn.mockRejectedValue(
      createNativeError('SIGN_IN_CANCELLED'),
    );

    expect(await googleSignIn.requestCredential()).toBeNull();
  });

  test('a response without a token is rejected', async () => {
    RNGoogleSignin.signIn.mockResolvedValue({ ...response, idToken: null });

    await expect(googleSignIn.requestCredential()).rejects.toThrow(
      'GOOGLE_WEB_CLIENT_ID',
    );
  });

  describeOnPlatform('android', () => {
    test('a phone without Play services is rejected', async () => {
      RNGoogleSignin.playServicesAvailable.mockRejectedValue(
        createNativeError('PLAY_SERVICES_NOT_AVAILABLE'),
      );

      await expect(googleSignIn.requestCredential()).rejects.toThrow(
        'PLAY_SERVICES_NOT_AVAILABLE',
      );
    });
  });
});
