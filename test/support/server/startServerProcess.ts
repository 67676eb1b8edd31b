import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { TestServerUrls } from './testServerClient';

interface ServerProcess extends TestServerUrls {
  stop(): Promise<void>;
}

/** Starts the real server in a child process, with its own database and inbox. */
export async function startServerProcess(): Promise<ServerProcess> {
  const child = fork(new URL('serverProcess.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');

  async function stopProcess() {
    if (child.connected) child.disconnect();
    await exit;
  }

  const { serverUrl, controlUrl, errorMessage } = await Promise.race([
    once(child, 'message').then(([message]) => message),
    exit.then(([exitCode]) => ({
      errorMessage: `The server process exited with code ${exitCode}`,
    })),
  ]);
  if (errorMessage !== undefined) {
    await stopProcess();
    throw new Error(errorMessage);
  }
  return { serverUrl, controlUrl, stop: stopProcess };
}
