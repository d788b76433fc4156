import PgBoss from 'pg-boss';

import { createPgBossAdapter } from '../db/pg-boss-adapter.js';
import { withAdvisoryLock } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';

const START_DEDUPLICATION_SECONDS = 300;
const STOP_TIMEOUT_MS = 2_000;

const QUEUE_OPTIONS = {
  // At most one run of a job is active, and one is waiting, across all instances.
  policy: 'stately',
  // A run that a crashed instance left active is retried after this time.
  expireInSeconds: 3_600,
  retryLimit: 5,
  retryDelay: 30,
  retryBackoff: true,
} as const;

export interface Job {
  name: string;
  /** In UTC. */
  cron: string;
  handler: (dependencies: Dependencies) => Promise<void>;
}

interface Scheduler {
  /** A job that is still running after STOP_TIMEOUT_MS is queued for a retry. */
  stopWorkers: () => Promise<void>;
}

/** Runs each job in the background, at startup and on its schedule, on one instance at a time. */
export async function startScheduler(
  dependencies: Dependencies,
  jobs: readonly Job[],
): Promise<Scheduler> {
  const boss = new PgBoss({ db: createPgBossAdapter(dependencies.pool) });
  boss.on('error', error => {
    dependencies.logger.error({ err: error }, 'job scheduler error');
  });
  // pg-boss deadlocks when two instances create its queues at the same time.
  await withAdvisoryLock(dependencies.pool, 'scheduler-setup', async () => {
    await boss.start();
    for (const { name } of jobs) {
      await boss.createQueue(name, { name, ...QUEUE_OPTIONS });
    }
  });
  for (const job of jobs) {
    await boss.schedule(job.name, job.cron);
    await boss.sendThrottled(job.name, {}, {}, START_DEDUPLICATION_SECONDS);
    await boss.work(job.name, () => runJob(dependencies, job));
  }
  return { stopWorkers: () => boss.stop({ timeout: STOP_TIMEOUT_MS }) };
}

async function runJob(dependencies: Dependencies, job: Job): Promise<void> {
  const logger = dependencies.logger.child({ job: job.name });
  try {
    await job.handler({ ...dependencies, logger });
    logger.info('job finished');
  } catch (error) {
    logger.error({ err: error }, 'job failed');
    // pg-boss stores the thrown error with all of its properties, which can include a token.
    throw new Error(`job ${job.name} failed; the server log has the cause`);
  }
}
