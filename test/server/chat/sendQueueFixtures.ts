import { randomUUID } from 'node:crypto';
import { connectClient } from '../../../server/src/db/pool';
import { sql } from '../../../server/src/db/sql';
import type { TestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import type { Device } from './chatFixtures';

export function createTexts(...bodies: string[]) {
  return bodies.map(
    body => ({ type: 'text', body, clientId: randomUUID() }) as const,
  );
}

/** Resolves to `sent` or the refusal's code. */
export function getOutcome(send: Promise<unknown>): Promise<string> {
  return send.then(
    () => 'sent',
    error => error.code,
  );
}

export async function lockChannel({ context }: TestServer, channelId: string) {
  const lockHolder = await connectClient(context.settings.DATABASE_URL);
  await lockHolder.query('BEGIN');
  await lockHolder.query(
    'SELECT FROM channels WHERE id = $1 FOR NO KEY UPDATE',
    [channelId],
  );
  return {
    lockHolder,
    async releaseLock() {
      await lockHolder.query('COMMIT');
      await lockHolder.end();
    },
  };
}

/** Holds the channel's lock, so that the statement for `device`'s next message waits without a timeout and later sends queue. */
export async function stallQueue(
  server: TestServer,
  device: Device,
  channelId: string,
) {
  const { context } = server;
  await context.db.execute(
    sql`ALTER FUNCTION store_messages RESET lock_timeout`,
  );
  const lock = await lockChannel(server, channelId);
  const stalledText = {
    type: 'text',
    body: 'stalled',
    clientId: randomUUID(),
  } as const;
  const stalledOutcome = getOutcome(device.sendMessage(stalledText));
  const { pid } = await waitUntil('the statement waits for the lock', () =>
    context.db.queryOptional<{ pid: number }>(sql`
      SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%store_messages%'`),
  );
  return {
    ...lock,
    stalledText,
    stalledOutcome,
    terminateConnection: () =>
      context.db.execute(sql`SELECT pg_terminate_backend(${pid})`),
  };
}
