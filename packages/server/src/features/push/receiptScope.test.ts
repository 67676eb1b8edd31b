import { afterAll, expect, test } from 'vitest';

import {
  buildEvent,
  registerTag,
  signInAsNewManager,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { registerPushSocket } from '../../../../../test/support/server/registerPushSocket';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

/** Frames are handled in order, so the close shows that the receipt was handled. */
async function sendReceiptAndWait(socket, deliveryId) {
  socket.sendMessage({ type: 'receipt', deliveryIds: [deliveryId] });
  socket.sendMessage('invalid');
  await socket.closeCode;
}

test("ignores a receipt for the delivery of the manager's other device", async () => {
  const manager = await signInAsNewManager(server);
  const registerDevice = pushToken =>
    registerPushSocket(server.serverUrl, manager, pushToken);
  await uploadEvents(manager, await registerTag(manager), [buildEvent(1, 9)]);
  const [delivery] = (await registerDevice('first-installation')).backlog;
  const otherSocket = await registerDevice('second-installation');

  await sendReceiptAndWait(otherSocket, delivery.id);

  const { backlog } = await registerDevice('first-installation');
  expect(backlog).toMatchObject([{ id: delivery.id }]);
});
