import type { Device } from '../device';
import type { ClientErrorBody } from '../services/apiError';
import { MEMBER_KEY_PREFIX, type JsonStorage } from '../services/jsonStorage';
import { createSerialQueue } from '../services/serialQueue';
import type { TokenRevoker } from '../services/tokenRevoker';
import {
  sessionChanged,
  signedOut,
  type AccountRestriction,
} from './sessionSlice';
import { createSessionStorage, type SessionDetails } from './sessionStorage';
import type { AppStore } from './store';

interface SessionManagerOptions {
  device: Device;
  store: AppStore;
  storage: JsonStorage;
  tokenRevoker: TokenRevoker;
  /** Discards whatever else holds the member's data in memory. */
  resetMemberState(): void;
}

function parseRestriction(error: ClientErrorBody): AccountRestriction | null {
  const { code, reason = null, until = null } = error;
  if (code !== 'account_suspended' && code !== 'account_banned') {
    return null;
  }
  const status = code === 'account_banned' ? 'banned' : 'suspended';
  return { status, reason, until };
}

export function createSessionManager(options: SessionManagerOptions) {
  const { device, store, storage, tokenRevoker } = options;
  const sessionStorage = createSessionStorage(device.secrets, storage);
  const runInOrder = createSerialQueue();
  const reportError = (error: unknown) =>
    device.crashReporter.recordError(error);

  function activateSession(token: string, details: SessionDetails) {
    store.dispatch(sessionChanged({ ...details, token }));
    device.crashReporter.setUserId(details.memberId);
  }

  async function startSession(token: string, details: SessionDetails) {
    if (store.getState().session.token === null) {
      // A late response or an interrupted sign-out can leave data of the previous member.
      options.resetMemberState();
      await storage.removeByPrefix(MEMBER_KEY_PREFIX);
    }
    await sessionStorage.writeSession(token, details);
    activateSession(token, details);
  }

  async function retireToken(token: string | null) {
    if (token !== null) {
      await tokenRevoker.addToken(token);
      await sessionStorage.removeToken();
    }
  }

  async function endSession(token: string | null) {
    store.dispatch(signedOut());
    options.resetMemberState();
    device.crashReporter.setUserId(null);
    const removals = [
      storage.removeByPrefix(MEMBER_KEY_PREFIX),
      device.files.clearAll(),
      device.notifications.clearAll(),
      retireToken(token),
    ];
    await Promise.all(removals.map(removal => removal.catch(reportError)));
    // These two need the network, which sign-out must not wait for.
    device.pushGateway?.unregister().catch(reportError);
    tokenRevoker.revokeTokens().catch(reportError);
  }

  async function restoreSession() {
    const token = await sessionStorage.readToken();
    const details = await sessionStorage.readDetails();
    if (token && details) {
      activateSession(token, details);
    } else if (token || details) {
      // The iOS keychain outlives an uninstall, and ordinary storage does not.
      await endSession(token);
    }
  }

  async function applySessionError(error: ClientErrorBody) {
    const { token: currentToken, memberId } = store.getState().session;
    const token = currentToken ?? error.token;
    const restriction = parseRestriction(error);
    if (token && restriction) {
      await startSession(token, { memberId, restriction });
    } else if (token && error.code === 'unauthorized') {
      await endSession(token);
    }
  }

  async function liftRestriction(memberId: string) {
    const { token, restriction } = store.getState().session;
    if (token && restriction) {
      await startSession(token, { memberId, restriction: null });
    }
  }

  return {
    restoreSession: () => runInOrder(restoreSession),
    signIn: (token: string, memberId: string) =>
      runInOrder(() => startSession(token, { memberId, restriction: null })),
    signOut: () => runInOrder(() => endSession(store.getState().session.token)),
    /** Signs out on `unauthorized`, and restricts the session on a suspension or a ban. */
    applySessionError: (error: ClientErrorBody) =>
      runInOrder(() => applySessionError(error)).catch(reportError),
    liftRestriction: (memberId: string) =>
      runInOrder(() => liftRestriction(memberId)),
  };
}
