import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import type { ServerConfig } from '@haulfinch/server';

const LOG_TIMEOUT_MS = 25_000;

/** Runs the production entry point until the test ends, and records its log. */
export async function spawnServer(config: ServerConfig) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'packages/server/src/main.ts'],
    {
      cwd: new URL('../../..', import.meta.url),
      env: {
        ...process.env,
        DATABASE_URL: config.databaseUrl,
        SMTP_URL: config.smtpUrl,
        MAIL_FROM: config.mailFrom,
        PHOTO_DIRECTORY: config.photoDirectory,
        HOST: config.host,
        PORT: '0',
        LOG_LEVEL: 'debug',
      },
    },
  );
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  let log = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => (log += chunk));
  const waitForLog = (pattern: RegExp) =>
    vi.waitUntil(() => pattern.exec(log), LOG_TIMEOUT_MS);

  const [url] = await waitForLog(/(?<=Server listening at )[^"]+/);
  return { url, child, exitCode, waitForLog, getLog: () => log };
}
