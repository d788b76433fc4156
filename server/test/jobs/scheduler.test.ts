import { expect, it, onTestFinished, vi } from 'vitest';

import { startScheduler, type Job } from '../../src/jobs/scheduler.js';
import { setUpTestServer } from '../support/server.js';

const LEAP_DAY_CRON = '0 0 29 2 *';
const server = await setUpTestServer();

function buildFailingJob(name: string, errorMessage: string): Job {
  return { name, cron: LEAP_DAY_CRON, handler: () => Promise.reject(new Error(errorMessage)) };
}

async function startTestScheduler(job: Job) {
  const scheduler = await startScheduler(server, [job]);
  onTestFinished(scheduler.stopWorkers);
}

/** Waits until a run of `job` is in `expectedState`, and returns all of its runs. */
function waitForRuns(job: Job, expectedState: string) {
  return vi.waitFor(
    async () => {
      const { rows } = await server.pool.query<{ state: string }>(
        'SELECT * FROM pgboss.job WHERE name = $1',
        [job.name],
      );
      expect(rows.map(row => row.state)).toContain(expectedState);
      return rows;
    },
    { timeout: 10_000 },
  );
}

it('runs a job once when two instances start together', async () => {
  const job = { name: 'shared', cron: LEAP_DAY_CRON, handler: vi.fn(() => Promise.resolve()) };

  await Promise.all([startTestScheduler(job), startTestScheduler(job)]);

  expect(await waitForRuns(job, 'completed')).toHaveLength(1);
  expect(job.handler).toHaveBeenCalledOnce();
});

it('queues a failed job for a retry', async () => {
  const job = buildFailingJob('retried', 'outage');

  await startTestScheduler(job);

  expect(await waitForRuns(job, 'retry')).toHaveLength(1);
});

it("does not store a failed job's error", async () => {
  const job = buildFailingJob('failing', 'secret-token');

  await startTestScheduler(job);

  expect(JSON.stringify(await waitForRuns(job, 'retry'))).not.toContain('secret-token');
});
