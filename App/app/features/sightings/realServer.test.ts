import { afterAll, afterEach, expect, test } from 'vitest';

import { selectSightings } from '@app/features/scanning/slice';
import { selectIsTagListLoaded } from '@app/features/tags/slice';

import { createScenario } from '../../../../test/support/app/createScenario';
import {
  startPhone,
  stopPhones,
} from '../../../../test/support/app/startPhone';
import { startTestServer } from '../../../../test/support/server/startTestServer';
import { reportSightings } from './reportSightings';

const server = await startTestServer();
afterEach(stopPhones);
afterAll(server.stop);

test("a manager gets the position that a driver's phone reports", async () => {
  const { serverUrl, driver, manager, registerTag } =
    await createScenario(server);
  const { tag, fakeTag } = await registerTag('Vaccines');
  const phone = await startPhone({
    serverUrl,
    session: driver,
    tags: [fakeTag],
  });
  await phone.waitForState(
    state => selectIsTagListLoaded(state) && selectSightings(state).length > 0,
  );

  await phone.dispatch(
    reportSightings(selectSightings(phone.getState()), Date.now()),
  );
  await phone.waitForUploads();

  expect(await manager.get(`/tags/${tag.id}`)).toMatchObject({
    lastLat: 51.885,
    lastLng: 4.425,
  });
});
