import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const NODE_ARGUMENTS = ['--import', 'tsx', 'packages/server/src/main.ts'];
const LISTENING_LOG_PATTERN = /Server listening at (http:[^"]+)/;
const ERROR_LOG_PATTERN = /^\{"level":[56]0/;

interface ProductionServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  photoDirectory: string;
}

/** Runs the production entry point in a child process, on a free loopback port. */
export async function startProductionServer(options: ProductionServerOptions) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      DATABASE_URL: options.databaseUrl,
      SMTP_URL: options.smtpUrl,
      MAIL_FROM: 'haulfinch@test.example',
      PHOTO_DIRECTORY: options.photoDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
  });
  const sendKillSignal = () => child.kill('SIGKILL');
  process.once('exit', sendKillSignal);
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (ERROR_LOG_PATTERN.test(line)) console.error(line);
      const listeningUrl = LISTENING_LOG_PATTERN.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    child.once('exit', exitCode =>
      reject(new Error(`The server process exited with code ${exitCode}`)),
    );
  });

  return {
    url,
    /** Sends SIGKILL, so no shutdown handler runs. */
    async kill() {
      process.off('exit', sendKillSignal);
      sendKillSignal();
      await exit;
    },
  };
}
