import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStore } from '../device';

export const secretStore: SecretStore = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // A backup cannot restore the secret to another iPhone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret "${key}"`);
    }
  },
  async removeSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
