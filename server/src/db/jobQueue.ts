import type { Context } from '../context';
import { sql, type Sql } from './sql';

/** Work that runs in the background, at least once. `Payload` is stored as JSON: ids, never content. */
export interface Job<Payload = void> {
  name: string;
  /** A cron expression in UTC, for a job that recurs. */
  schedule?: string;
  /** Retries back off exponentially. The default is 25 attempts. */
  maxAttempts?: number;
  /** For a job that mostly waits for another service. Other jobs share a few workers. */
  dedicatedWorkerCount?: number;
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

interface EnqueueManyOptions {
  delayMs?: number;
  /** These jobs start only when no other job is due. */
  isLowPriority?: boolean;
}

/** Adds one `job` for each row of `payloads`, a SELECT whose columns are the payload's fields. */
export async function enqueueJobs<Payload>(
  { db }: Context,
  job: Job<Payload>,
  payloads: Sql,
  { delayMs = 0, isLowPriority }: EnqueueManyOptions = {},
): Promise<void> {
  await db.execute(sql`
    SELECT FROM (${payloads}) AS job_payload, graphile_worker.add_job(
      ${job.name},
      to_json(job_payload),
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${job.maxAttempts},
      priority => ${isLowPriority ? 1 : 0}
    )`);
}
