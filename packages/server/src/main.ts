import closeWithGrace from 'close-with-grace';

import { readServerConfig } from './config';
import { describeError } from './describeError';
import { startServer } from './startServer';

try {
  const server = await startServer(readServerConfig(process.env));
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });
} catch (error) {
  console.error(`Cannot start the server. ${describeError(error)}`);
  process.exitCode = 1;
}
