import { runInTransaction, type Context } from '../../server/src/context';
import { sql } from '../../server/src/db/sql';
import { discoverySeedSteps } from './discovery';
import { accountsSeedSteps } from './accounts';
import { connectionsSeedSteps } from './connections';
import { groupsSeedSteps } from './groups';
import { chatSeedSteps } from './chat';
import { feedSeedSteps } from './feed';
import { safetySeedSteps } from './safety';
import { SeedIds } from './seedStep';
import { verificationSeedSteps } from './verification';

const SEED_STEPS = [
  ...discoverySeedSteps,
  ...accountsSeedSteps,
  ...connectionsSeedSteps,
  ...groupsSeedSteps,
  ...chatSeedSteps,
  ...feedSeedSteps,
  ...safetySeedSteps,
  ...verificationSeedSteps,
];

/** Fills an empty database with a sample community. One transaction makes an interrupted run harmless. */
export async function seedDatabase(context: Context): Promise<void> {
  if (await context.db.queryOptional(sql`SELECT FROM users LIMIT 1`)) {
    return;
  }
  await runInTransaction(context, async transaction => {
    const ids = new SeedIds();
    for (const runStep of SEED_STEPS) {
      await runStep(transaction, ids);
    }
  });
}
