import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { LOOPBACK_HOST } from '../../../dev/server/addresses';
import { waitUntil } from '../waitUntil';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const NODE_ARGUMENTS = ['--import', 'tsx', 'packages/server/src/main.ts'];
const LISTENING_LOG_PATTERN = /Server listening at (http:[^"]+)/;
const ERROR_LOG_PATTERN = /^\{"level":[56]0/;

interface ProductionServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  photoDirectory: string;
  /** Keeps a debug log for `getLog` and `waitForLog`, instead of printing errors. */
  recordsLog?: boolean;
}

/** Runs the production entry point in a child process, on a free loopback port. */
export async function startProductionServer(options: ProductionServerOptions) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      DATABASE_URL: options.databaseUrl,
      SMTP_URL: options.smtpUrl,
      MAIL_FROM: 'haulfinch@test.example',
      PHOTO_DIRECTORY: options.photoDirectory,
      HOST: LOOPBACK_HOST,
      PORT: '0',
      LOG_LEVEL: options.recordsLog ? 'debug' : 'info',
    },
  });
  const sendKillSignal = () => child.kill('SIGKILL');
  process.once('exit', sendKillSignal);
  const exitCode = new Promise<number | null>(resolve =>
    child.once('close', resolve),
  );

  const outputLines = createInterface(child.stdout);
  let log = '';
  if (options.recordsLog) {
    outputLines.on('line', line => (log += `${line}\n`));
    child.stderr.on('data', chunk => (log += String(chunk)));
  } else {
    outputLines.on('line', line => {
      if (ERROR_LOG_PATTERN.test(line)) console.error(line);
    });
    child.stderr.pipe(process.stderr);
  }

  const url = await new Promise<string>((resolve, reject) => {
    outputLines.on('line', line => {
      const listeningUrl = LISTENING_LOG_PATTERN.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    child.once('close', code =>
      reject(new Error(`The server process exited with code ${code}\n${log}`)),
    );
  });

  return {
    url,
    exitCode,
    getLog: () => log,
    waitForLog: (pattern: RegExp) => waitUntil(() => pattern.test(log)),
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    /** Sends SIGKILL, so no shutdown handler runs. */
    async kill() {
      process.off('exit', sendKillSignal);
      sendKillSignal();
      await exitCode;
    },
  };
}
