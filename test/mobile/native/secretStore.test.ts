import { secretStore } from '../../../mobile/src/native/secretStore';
import { nativeModules } from './support/nativeModules';

const { setGenericPasswordForOptions } = nativeModules.RNKeychainManager;

test('a missing secret is null', async () => {
  expect(await secretStore.getSecret('token')).toBeNull();
});

test('removing one secret keeps the others', async () => {
  await secretStore.setSecret('first', 'first value');
  await secretStore.setSecret('second', 'second value');

  await secretStore.removeSecret('first');

  expect(await secretStore.getSecret('first')).toBeNull();
  expect(await secretStore.getSecret('second')).toBe('second value');
});

test('a secret is bound to this phone and needs no biometric prompt', async () => {
  await secretStore.setSecret('token', 'value');

  const [options] = setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('setSecret rejects when the keychain stores nothing', async () => {
  setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(secretStore.setSecret('token', 'value')).rejects.toThrow(
    'did not store',
  );
});
