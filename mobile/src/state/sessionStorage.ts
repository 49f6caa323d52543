import type { SecretStore } from '../device';
import { MEMBER_KEY_PREFIX, type JsonStorage } from '../services/jsonStorage';
import type { Session } from './sessionSlice';

const TOKEN_KEY = 'sessionToken';
const SESSION_KEY = `${MEMBER_KEY_PREFIX}session`;

export type SessionDetails = Omit<Session, 'token'>;

/** The token is in the keychain, and the rest of the session is in ordinary storage. */
export function createSessionStorage(
  secrets: SecretStore,
  storage: JsonStorage,
) {
  return {
    readToken: () => secrets.getSecret(TOKEN_KEY),
    readDetails: () => storage.readValue<SessionDetails>(SESSION_KEY),
    async writeSession(token: string, details: SessionDetails) {
      await secrets.setSecret(TOKEN_KEY, token);
      await storage.writeValue(SESSION_KEY, details);
    },
    removeToken: () => secrets.removeSecret(TOKEN_KEY),
  };
}
