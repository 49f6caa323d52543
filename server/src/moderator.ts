import { config as loadDotenv } from 'dotenv';
import { z } from 'zod';
import { createDatabase } from './db/database';
import { connectClient, createPool } from './db/pool';
import { systemClock } from './runtime/clock';
import { createLogger } from './runtime/logger';
import { exitOnStartupError, StartupError } from './runtime/startupError';
import { setMemberRole } from './services/safety/moderation/moderatorRole';
import { parseSettings } from './settings';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), z.string()]);

/** Needs only the database. A running server reads the role on every request. */
async function runModeratorCommand(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new StartupError('Usage: npm run moderator -- grant|revoke EMAIL');
  }
  const [command, email] = parsedArguments.data;
  const role = command === 'grant' ? 'moderator' : 'member';

  loadDotenv({ quiet: true });
  const { DATABASE_URL, LOG_LEVEL } = parseSettings(process.env);
  // Unlike the pool, connectClient explains a connection failure in one line.
  await (await connectClient(DATABASE_URL)).end();
  const pool = createPool(DATABASE_URL, 1, createLogger(LOG_LEVEL));
  const db = createDatabase(pool, () => {});
  const result = await setMemberRole({ db, clock: systemClock }, email, role);
  await pool.end();

  if (result === 'not_found') {
    throw new StartupError(
      `No member signs in with ${email}. They must sign up first.`,
    );
  }
  process.stdout.write(
    `${email} is ${result === 'changed' ? 'now' : 'already'} a ${role}.\n`,
  );
}

await runModeratorCommand().catch(exitOnStartupError);
