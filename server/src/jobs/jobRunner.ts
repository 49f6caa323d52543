import {
  Logger as WorkerLogger,
  parseCronItems,
  run as runWorker,
  type Runner,
  type Task,
} from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import type { Job } from '../db/jobQueue';
import { createPool } from '../db/pool';
import type { CleanupStack } from '../runtime/cleanupStack';
import { allJobs } from '.';

const SHARED_WORKER_COUNT = 4;
const QUERY_CONNECTION_COUNT = 2;

interface WorkerGroup {
  jobs: Job<unknown>[];
  workerCount: number;
  /** The group fetches jobs for all its workers at once, instead of each worker polling. */
  isPrefetching: boolean;
}

function createWorkerGroups(): WorkerGroup[] {
  const sharedGroup: WorkerGroup = {
    jobs: [],
    workerCount: SHARED_WORKER_COUNT,
    isPrefetching: false,
  };
  const groups = [sharedGroup];
  for (const job of allJobs) {
    if (job.dedicatedWorkerCount) {
      groups.push({
        jobs: [job],
        workerCount: job.dedicatedWorkerCount,
        isPrefetching: true,
      });
    } else {
      sharedGroup.jobs.push(job);
    }
  }
  return groups;
}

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

function startWorkers(
  context: Context,
  pgPool: pg.Pool,
  { jobs, workerCount, isPrefetching }: WorkerGroup,
): Promise<Runner> {
  return runWorker({
    pgPool,
    concurrency: workerCount,
    noHandleSignals: true,
    preset: {
      worker: {
        // Only batched completions are retried during a database outage and awaited at shutdown.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
        ...(isPrefetching && { localQueue: { size: workerCount } }),
      },
    },
    logger: new WorkerLogger(
      () => (level, message) =>
        context.logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, toWorkerTask(context, job)]),
    ),
    parsedCronItems: parseCronItems(
      // The next occurrence replaces a retry.
      jobs.flatMap(({ name, schedule }) =>
        schedule
          ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }]
          : [],
      ),
    ),
  });
}

/** Installs the queue's schema if needed, then runs queued and recurring jobs. */
export async function startJobRunner(
  context: Context,
  cleanups: CleanupStack,
): Promise<void> {
  const { settings, logger } = context;
  const groups = createWorkerGroups();
  // Each group holds one connection for LISTEN.
  const connectionCount = groups.length + QUERY_CONNECTION_COUNT;
  const pgPool = createPool(settings.DATABASE_URL, connectionCount, logger);
  cleanups.add(() => pgPool.end());

  for (const group of groups) {
    const runner = await startWorkers(context, pgPool, group);
    cleanups.add(() => runner.stop());
  }
}
