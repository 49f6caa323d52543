import type { SecretStore } from '../device';
import { isTransientError } from './apiError';
import type { ApiTransport } from './apiTransport';
import { parseJson } from './jsonStorage';
import { createSerialQueue } from './serialQueue';

const PENDING_TOKENS_KEY = 'tokensToRevoke';

/** Keeps a signed-out token in the keychain until the server has revoked it. */
export function createTokenRevoker(
  secrets: SecretStore,
  transport: ApiTransport,
) {
  const runInOrder = createSerialQueue();

  async function readTokens() {
    const json = await secrets.getSecret(PENDING_TOKENS_KEY);
    return parseJson<string[]>(json) ?? [];
  }

  function updateTokens(update: (tokens: string[]) => string[]) {
    return runInOrder(async () => {
      const tokens = update(await readTokens());
      await (tokens.length > 0
        ? secrets.setSecret(PENDING_TOKENS_KEY, JSON.stringify(tokens))
        : secrets.removeSecret(PENDING_TOKENS_KEY));
    });
  }

  async function revokeToken(token: string) {
    try {
      await transport.sendRequest({ route: 'POST /auth/sign-out', token });
    } catch (error) {
      if (isTransientError(error)) {
        return;
      }
    }
    await updateTokens(tokens => tokens.filter(other => other !== token));
  }

  return {
    addToken: (token: string) => updateTokens(tokens => [...tokens, token]),
    async revokeTokens() {
      const tokens = await runInOrder(readTokens);
      await Promise.all(tokens.map(revokeToken));
    },
  };
}

export type TokenRevoker = ReturnType<typeof createTokenRevoker>;
