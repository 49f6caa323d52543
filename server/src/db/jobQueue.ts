import type { Context } from '../context';
import { sql } from './sql';

/** Work that runs in the background, at least once. `Payload` is stored as JSON: ids, never content. */
export interface Job<Payload = void> {
  name: string;
  /** A cron expression in UTC, for a job that recurs. */
  schedule?: string;
  /** Retries back off exponentially. The default is 25 attempts. */
  maxAttempts?: number;
  run(context: Context, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  delayMs?: number;
  /** A waiting job with the same key takes the new payload and keeps its due time. */
  deduplicationKey?: string;
}

/** Adds `job` to the queue. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  { db }: Context,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0, deduplicationKey }: EnqueueOptions = {},
): Promise<void> {
  await db.execute(sql`
    SELECT FROM graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload ?? {})}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${job.maxAttempts},
      job_key => ${deduplicationKey && `${job.name}:${deduplicationKey}`},
      job_key_mode => 'preserve_run_at'
    )`);
}
