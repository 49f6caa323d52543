import {
  Logger as WorkerLogger,
  parseCronItems,
  run as runWorker,
  type Task,
} from 'graphile-worker';
import type { Context } from '../context';
import type { Job } from '../db/jobQueue';
import { createPool } from '../db/pool';
import type { CleanupStack } from '../runtime/cleanupStack';
import { allJobs } from '.';

const JOB_CONCURRENCY = 4;

function toWorkerTask(context: Context, job: Job<unknown>): Task {
  return async payload => {
    try {
      await job.run(context, payload);
      context.metrics.jobCount.inc({ job: job.name, outcome: 'success' });
    } catch (error) {
      context.metrics.jobCount.inc({ job: job.name, outcome: 'failure' });
      context.logger.error({ error, job: job.name }, 'job failed');
      // The queue stores the thrown message, and the original one can quote member data.
      throw new Error(`Job ${job.name} failed; see the server log`);
    }
  };
}

/** Installs the queue's schema if needed, then runs queued and recurring jobs. */
export async function startJobRunner(
  context: Context,
  cleanups: CleanupStack,
): Promise<void> {
  const { settings, logger } = context;
  const pgPool = createPool(settings.DATABASE_URL, JOB_CONCURRENCY, logger);
  cleanups.add(() => pgPool.end());

  const runner = await runWorker({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Only batched completions are retried during a database outage and awaited at shutdown.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(
      () => (level, message) =>
        logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      allJobs.map(job => [job.name, toWorkerTask(context, job)]),
    ),
    parsedCronItems: parseCronItems(
      // The next occurrence replaces a retry.
      allJobs.flatMap(({ name, schedule }) =>
        schedule
          ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }]
          : [],
      ),
    ),
  });
  cleanups.add(() => runner.stop());
}
