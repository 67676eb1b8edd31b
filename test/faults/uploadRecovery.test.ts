import { expect, test, vi } from 'vitest';

import { selectTag } from '@app/features/tags/selectors';
import {
  selectPendingUploads,
  selectRejectedUploads,
} from '@app/features/uploads/selectors';

import {
  advanceSeconds,
  installSimulatedTime,
} from '../support/app/simulatedTime';
import { startPhone } from '../support/app/startPhone';
import { startUploadScenario } from './uploadScenario';

installSimulatedTime();

/** A proxy answers the events with an HTML 413. */
async function readOutRefusedViolation() {
  const scenario = await startUploadScenario();
  scenario.api.interceptor = (route, handleRequest) =>
    route === 'POST /tags/:id/events'
      ? { status: 413, data: '<html>' }
      : handleRequest();
  scenario.fakeTag.logEvent({ sensor: 'tempC', value: 9.5 });
  await scenario.readOut();
  return scenario;
}

function restartOffline(phone, prepareStorage = (_storage): unknown => null) {
  return startPhone({
    ...phone.stop(),
    prepareServices({ network, storage }) {
      network.setAirplaneMode(true);
      prepareStorage(storage);
    },
  });
}

test('keeps showing a violation whose upload was refused', async () => {
  const { phone, tag } = await readOutRefusedViolation();

  expect(selectRejectedUploads(phone.getState())).toHaveLength(1);
  expect(selectTag(phone.getState(), tag.id).condition).toBe('violation');
});

test('does not report a read-out as complete when its events were refused', async () => {
  const { api, tag } = await readOutRefusedViolation();

  expect(api.organisation.getTag(tag.id)).toMatchObject({
    condition: 'unknown',
    lastReadAt: null,
  });
});

test('keeps a sent rename when the app is killed right afterwards', async () => {
  const { phone, tag, renameTag } = await startUploadScenario();
  await renameTag('First');
  await renameTag('Second');

  const { getState } = await restartOffline(phone);

  expect(selectTag(getState(), tag.id).name).toBe('Second');
});

test('keeps the cached tags when the first read of each row fails', async () => {
  const { phone, tag } = await startUploadScenario();
  const failedKeys = new Set();

  const { getState } = await restartOffline(phone, storage => {
    const getItem = storage.getItem.bind(storage);
    vi.spyOn(storage, 'getItem').mockImplementation(async key => {
      if (failedKeys.has(key)) return getItem(key);
      failedKeys.add(key);
      throw new Error('database is locked');
    });
  });

  expect(selectTag(getState(), tag.id).name).toBe('Vaccines');
});

test('still lists a corrupt upload as not sent after a restart', async () => {
  const { phone, renameTag } = await startUploadScenario();
  phone.services.network.setAirplaneMode(true);
  await renameTag('Insulin');
  const [{ id }] = selectPendingUploads(phone.getState());
  await phone.services.storage.setItem(`upload:${id}`, '{"upl');
  phone.services.network.setAirplaneMode(false);
  await advanceSeconds(10);

  const { getState } = await restartOffline(phone);

  expect(selectRejectedUploads(getState())).toMatchObject([{ upload: { id } }]);
});
