import closeWithGrace from 'close-with-grace';

import { SECOND_MS } from '@haulfinch/data';

import { readServerConfig } from './config';
import { describeError } from './describeError';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

try {
  const server = await startServer(readServerConfig(process.env));
  const { logger } = server;
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ err, signal }) => {
      if (err) logger.fatal(err, 'Shutting down after an unhandled error');
      else logger.info({ signal }, 'Shutting down');
      await server.close();
    },
  );
} catch (error) {
  console.error(`Cannot start the server. ${describeError(error)}`);
  process.exitCode = 1;
}
