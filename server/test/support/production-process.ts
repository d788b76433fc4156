import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

import { TEST_MAIL_FROM, type TestServer } from './server.js';

const ENTRY_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

/** Runs the production entry against the database, inbox and TMDB stub of `server`. */
export function spawnProductionProcess(server: TestServer, environment: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: server.databaseUrl,
      DATABASE_POOL_SIZE: '5',
      TMDB_API_TOKEN: 'test-token',
      TMDB_BASE_URL: server.unavailableTmdbUrl,
      SMTP_URL: server.inbox.smtpUrl,
      MAIL_FROM: TEST_MAIL_FROM,
      SIGN_IN_SECRET: 's'.repeat(32),
      ...environment,
    },
  });
  const exit = Promise.all([text(child.stderr), once(child, 'exit')]).then(([stderr]) => ({
    exitCode: child.exitCode,
    stderr,
  }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  return { child, exit };
}

export async function startProductionProcess(server: TestServer, environment?: NodeJS.ProcessEnv) {
  const { child, exit } = spawnProductionProcess(server, environment);
  const logLines = createInterface(child.stdout)[Symbol.asyncIterator]();

  async function waitForLog(message: string): Promise<{ port?: number }> {
    for (let line = await logLines.next(); !line.done; line = await logLines.next()) {
      const entry: { msg: string; port?: number } = JSON.parse(line.value);
      if (entry.msg === message) {
        return entry;
      }
    }
    throw new Error(`the server exited without logging "${message}": ${(await exit).stderr}`);
  }

  const { port } = await waitForLog('server listening');
  return { url: `http://127.0.0.1:${String(port)}`, child, exit, waitForLog };
}
