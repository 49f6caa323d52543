import { Linking, Platform, Share } from 'react-native';
import { createPhoneDependencies } from '../../../mobile/src/native/createPhoneDependencies';
import {
  SERVER_URL,
  buildConfig,
  nativeModules,
} from './support/nativeModules';

function createDevice(settings = {}) {
  Object.assign(buildConfig, settings);
  return createPhoneDependencies({}).device;
}

describe('build settings', () => {
  test('a missing SERVER_URL is named in the error', () => {
    expect(() => createDevice({ SERVER_URL: '' })).toThrow('SERVER_URL');
  });

  test('a trailing slash in SERVER_URL is removed', () => {
    buildConfig.SERVER_URL = `${SERVER_URL}/`;

    expect(createPhoneDependencies({}).serverUrl).toBe(SERVER_URL);
  });

  test.each(['CityMap', 'googleSignIn', 'pushGateway', 'billing'])(
    'a build with only SERVER_URL has no %s',
    memberName => {
      expect(createDevice()[memberName]).toBeUndefined();
    },
  );

  test('a build without a Firebase file reports nothing', () => {
    createDevice().crashReporter.setUserId('member-1');

    expect(
      nativeModules.NativeRNFBTurboCrashlytics.setUserId,
    ).not.toHaveBeenCalled();
  });

  test.each([
    ['GOOGLE_MAPS_IOS_KEY', 'ios'],
    ['GOOGLE_MAPS_ANDROID_KEY', 'android'],
  ])('%s enables the map only on %s', (settingName, platform) => {
    const { CityMap } = createDevice({ [settingName]: 'key' });

    expect(Boolean(CityMap)).toBe(Platform.OS === platform);
  });

  test('the web client id alone enables Google sign-in only on Android', () => {
    const { googleSignIn } = createDevice({
      GOOGLE_WEB_CLIENT_ID: 'web-client',
    });

    expect(Boolean(googleSignIn)).toBe(Platform.OS === 'android');
  });

  test('without a Services id, Apple sign-in is enabled only on iOS', () => {
    expect(Boolean(createDevice().appleSignIn)).toBe(Platform.OS === 'ios');
  });
});

describe('system services', () => {
  test('the device reports its platform, version and model', () => {
    expect(createDevice().info).toMatchObject({
      platform: Platform.OS,
      appVersion: '1.0.0',
      deviceName: 'Test phone',
    });
  });

  test('storage returns null for a missing key in a batch', async () => {
    const { storage } = createDevice();
    await storage.setItem('draft', 'Hello');

    expect(await storage.getMany(['draft', 'missing'])).toEqual({
      draft: 'Hello',
      missing: null,
    });
  });

  test('copied text reaches the clipboard', () => {
    createDevice().clipboard.copyText('مرحبا');

    expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('مرحبا');
  });

  test("haptics respect the phone's settings", () => {
    createDevice().haptics.playEffect('success');

    expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
      'notificationSuccess',
      {
        enableVibrateFallback: false,
        ignoreAndroidSystemSettings: false,
      },
    );
  });

  test('shared text is sent as the message, which both platforms read', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'dismissedAction' });

    await createDevice().shareSheet.shareText('Join me');

    expect(share).toHaveBeenCalledWith({ message: 'Join me' });
  });

  test('openUrl rejects when no app can open the address', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(
      createDevice().links.openUrl('mailto:help@homefolk.test'),
    ).rejects.toThrow('No Activity found');
  });
});
