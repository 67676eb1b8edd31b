import { afterAll, afterEach, expect, test } from 'vitest';

import { setUpTag } from '@app/features/configuration/setUpTag';
import { readOutTag } from '@app/features/read-out/readOutTag';
import { selectSighting } from '@app/features/scanning/selectors';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';

import { buildEvents } from '../../dev/fakes/bluetooth/createTestClient';
import { createFakeTag, createScenario } from '../support/app/createScenario';
import { startPhone, stopPhones } from '../support/app/startPhone';
import { buildConfiguration } from '../support/builders';
import { getAllItems } from '../support/server/apiFixtures';
import { startTestServer } from '../support/server/startTestServer';

const server = await startTestServer();
afterEach(stopPhones);
afterAll(server.stop);

async function startPhoneAt(fakeTag, session) {
  const { deviceId } = fakeTag.state;
  const phone = await startPhone({
    serverUrl: server.serverUrl,
    session,
    tags: [fakeTag],
  });
  const waitForTag = () =>
    phone.waitForState(state => selectTagsByDeviceId(state).get(deviceId));

  return {
    waitForTag,
    goOffline: () => phone.services.network.setAirplaneMode(true),
    readOut: async () => phone.dispatch(readOutTag(await waitForTag())),
    async setUp(name) {
      const advertisement = await phone.waitForState(state =>
        selectSighting(state, deviceId),
      );
      const configuration = buildConfiguration();
      await phone.dispatch(
        setUpTag({ advertisement, name, configuration, profileId: null }),
      );
    },
    async sendUploads() {
      phone.services.network.setAirplaneMode(false);
      await phone.waitForUploads();
    },
  };
}

/** `outdatedPhone` is offline, and knows the tag as one without events. */
async function startTwoPhones() {
  const { driver, manager, registerTag } = await createScenario(server);
  const { tag, fakeTag } = await registerTag('Vaccines');
  const outdatedPhone = await startPhoneAt(fakeTag, driver);
  await outdatedPhone.waitForTag();
  outdatedPhone.goOffline();
  return {
    fakeTag,
    outdatedPhone,
    onlinePhone: await startPhoneAt(fakeTag, manager),
    getEvents: () => getAllItems(manager, `/tags/${tag.id}/events`),
  };
}

test('stores every batch under the next epoch when the phone missed a counter reset', async () => {
  const { fakeTag, outdatedPhone, onlinePhone, getEvents } =
    await startTwoPhones();
  fakeTag.update({ events: buildEvents(3, 1_718_000_000) });
  await onlinePhone.readOut();
  await onlinePhone.sendUploads();
  fakeTag.update({ events: buildEvents(600, 1_719_000_000) });

  await outdatedPhone.readOut();
  await outdatedPhone.sendUploads();

  const epochs = (await getEvents()).map(event => event.sequenceEpoch);
  expect(epochs).toEqual([...Array(600).fill(1), 0, 0, 0]);
});

test('stores each event once when the log from before a reset arrives last', async () => {
  const { fakeTag, outdatedPhone, onlinePhone, getEvents } =
    await startTwoPhones();
  fakeTag.update({ events: buildEvents(5, 1_718_000_000) });
  await outdatedPhone.readOut();
  fakeTag.update({ events: buildEvents(2, 1_719_000_000) });
  await onlinePhone.readOut();
  await onlinePhone.sendUploads();
  await outdatedPhone.sendUploads();

  await outdatedPhone.readOut();
  await outdatedPhone.sendUploads();

  expect(await getEvents()).toHaveLength(7);
});

test("alerts on a violation between an offline set-up and a colleague's set-up", async () => {
  const { driver, manager } = await createScenario(server);
  const fakeTag = createFakeTag();
  const offlinePhone = await startPhoneAt(fakeTag, driver);
  offlinePhone.goOffline();
  await offlinePhone.setUp('Vaccines');
  fakeTag.logEvent({ sensor: 'tempC', value: 9.2 });
  const onlinePhone = await startPhoneAt(fakeTag, manager);
  await onlinePhone.setUp('Pallet 7');
  await onlinePhone.sendUploads();

  await offlinePhone.sendUploads();

  expect(await getAllItems(manager, '/alerts')).toHaveLength(1);
  expect(await getAllItems(manager, '/tags')).toMatchObject([
    { name: 'Pallet 7', condition: 'violation' },
  ]);
});
