import { expect, test, vi } from 'vitest';
import { runInTransaction } from '../../../server/src/context';
import { sql } from '../../../server/src/db/sql';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();

function createObservedContext() {
  const notifyDataChanged = vi.fn();
  return {
    notifyDataChanged,
    context: {
      ...server.context,
      realtime: { ...server.context.realtime, notifyDataChanged },
    },
  };
}

test("an outer rollback undoes a nested transaction's writes and events", async () => {
  const member = await server.createMember({ bio: 'original' });
  const { context, notifyDataChanged } = createObservedContext();

  const outcome = runInTransaction(context, async outer => {
    await runInTransaction(outer, async ({ db, realtime }) => {
      await db.execute(
        sql`UPDATE users SET bio = 'changed' WHERE id = ${member.id}`,
      );
      realtime.notifyDataChanged([member.id], ['me']);
    });
    throw new Error('rollback');
  });

  await expect(outcome).rejects.toThrow('rollback');
  expect(await member.api.request('GET /me')).toMatchObject({
    bio: 'original',
  });
  expect(notifyDataChanged).not.toHaveBeenCalled();
});

test('a transaction that is repeated after a deadlock emits its events once', async () => {
  const { context, notifyDataChanged } = createObservedContext();
  let attemptCount = 0;

  await runInTransaction(context, async ({ db, realtime }) => {
    attemptCount += 1;
    realtime.notifyDataChanged([], ['me']);
    if (attemptCount === 1) {
      await db.execute(sql`DO $$ BEGIN RAISE deadlock_detected; END $$`);
    }
  });

  expect(attemptCount).toBe(2);
  expect(notifyDataChanged).toHaveBeenCalledOnce();
});
