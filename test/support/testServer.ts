import { pino } from 'pino';
import type { MailInbox } from '../../dev/mailInbox';
import { insertMember, type MemberFields } from '../../dev/seed/insertMember';
import type { Context } from '../../server/src/context';
import { sql } from '../../server/src/db/sql';
import { createGateways, type Gateways } from '../../server/src/gateways';
import { CleanupStack } from '../../server/src/runtime/cleanupStack';
import type { Logger } from '../../server/src/runtime/logger';
import { startServer } from '../../server/src/server';
import { createSession } from '../../server/src/services/sessions/sessions';
import { parseSettings, type Settings } from '../../server/src/settings';
import { ApiClient } from './apiClient';
import { connectSocket, type SocketClient } from './socketClient';
import { TestClock } from './testClock';
import { createTestEnvironment } from './testEnvironment';
import { waitUntil } from './waitUntil';

export interface TestMember {
  id: string;
  token: string;
  api: ApiClient;
  connectSocket(): Promise<SocketClient>;
}

export interface TestServerOptions {
  settings?: Partial<Record<keyof Settings, string>>;
  gateways?: Partial<Gateways>;
  clock?: TestClock;
  logger?: Logger;
}

export interface TestServer {
  url: string;
  context: Context;
  clock: TestClock;
  inbox: MailInbox;
  /** A client without a token. */
  api: ApiClient;
  /** Inserts an onboarded member and signs them in. */
  createMember(fields?: Partial<MemberFields>): Promise<TestMember>;
  /** Starts another session for an existing member. */
  signInMember(userId: string): Promise<TestMember>;
  /** Waits until no queued job is due or running. */
  waitForJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** Unlike the release logger, this one prints error messages. */
function createVerboseLogger(): Logger {
  return pino({
    level: 'error',
    serializers: { error: pino.stdSerializers.err },
  });
}

/** Starts the real server on a throw-away database. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const { clock = new TestClock(), logger = createVerboseLogger() } = options;
  const cleanups = new CleanupStack();
  const { variables, inbox } = await createTestEnvironment(cleanups);
  const settings = parseSettings({ ...variables, ...options.settings });
  const gateways = { ...createGateways(settings), ...options.gateways };
  const { port, context, stop } = await startServer({
    settings,
    clock,
    logger,
    gateways,
  }).catch(async error => {
    await cleanups.runAll();
    throw error;
  });
  cleanups.add(stop);

  // The operating system chose the port, so the address is known only now.
  const url = `http://127.0.0.1:${port}`;
  settings.PUBLIC_URL = options.settings?.PUBLIC_URL ?? url;

  async function signInMember(id: string): Promise<TestMember> {
    const token = await createSession(context, id);
    return {
      id,
      token,
      api: new ApiClient(url, token),
      connectSocket: () => connectSocket(url, token),
    };
  }

  async function waitForJobs(): Promise<void> {
    await waitUntil('the job queue is idle', async () => {
      const dueJob = await context.db.queryOptional(sql`
        SELECT FROM graphile_worker.jobs
        WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`);
      return dueJob === undefined;
    });
  }

  return {
    url,
    context,
    clock,
    inbox,
    api: new ApiClient(url),
    createMember: async fields =>
      signInMember(await insertMember(context, fields)),
    signInMember,
    waitForJobs,
    stop: () => cleanups.runAll(),
  };
}
