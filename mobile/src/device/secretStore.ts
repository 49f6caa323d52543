/** The keychain. On iOS its values outlive an uninstall, unlike those of `KeyValueStorage`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
