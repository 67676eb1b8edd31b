import { z } from 'zod';

import { describeError } from '@haulfinch/server';

import { DRIVER_EMAIL, MANAGER_EMAIL } from '../demo/demoAccounts';
import type { DevSettings } from './devSettings';
import type { DevEnvironment } from './startDevEnvironment';

const listenErrorSchema = z.object({
  syscall: z.literal('listen'),
  code: z.string(),
  address: z.string(),
  port: z.number(),
});

export function describeEnvironment({
  previewUrl,
  apiUrl,
}: DevEnvironment): string {
  return `
Haulfinch is running. Press Ctrl+C to stop.

  Preview   ${previewUrl}  (each browser tab is one phone)
  API       ${apiUrl}
  Logins    ${DRIVER_EMAIL}, ${MANAGER_EMAIL}
            The sign-in code appears in the preview's inbox.
  A phone   Start with HOST=0.0.0.0, and give the app the server address
            http://<this computer's IP address>:${new URL(apiUrl).port}
`;
}

/** Omits the credentials in `databaseUrl`. */
export function describeDatabaseError(
  error: unknown,
  databaseUrl: string,
): string {
  const { host, pathname } = new URL(databaseUrl);
  return `Cannot use PostgreSQL at ${host}${pathname} (${describeError(error)}): start it, or set DATABASE_URL.`;
}

/** Null when `error` is not a failure to listen on a port. */
export function describeListenError(
  error: unknown,
  settings: DevSettings,
): string | null {
  const { data } = listenErrorSchema.safeParse(error);
  if (!data) return null;

  const { code, address, port } = data;
  const setting = port === settings.PREVIEW_PORT ? 'PREVIEW_PORT' : 'PORT';
  return code === 'EADDRINUSE'
    ? `Port ${port} is in use: stop the other process, or set ${setting}.`
    : `Cannot listen on ${address}:${port} (${code}): check HOST and ${setting}.`;
}
