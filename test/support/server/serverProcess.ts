// The child process of `startServerProcess`.
import { once } from 'node:events';

import { startTestServer } from './startTestServer';

// The IPC channel also disconnects when the parent is killed.
const stopRequest = Promise.race(
  ['disconnect', 'SIGINT', 'SIGTERM'].map(name => once(process, name)),
);

function sendToParent(message: object) {
  if (process.connected) process.send?.(message);
}

const server = await startTestServer().catch((error: Error) => {
  sendToParent({ errorMessage: error.message });
});
if (server) {
  sendToParent({ serverUrl: server.serverUrl, controlUrl: server.controlUrl });
  await stopRequest;
  await server.stop();
  process.exit();
}
