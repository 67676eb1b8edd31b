import { expect, test, vi } from 'vitest';

import {
  selectPendingUploads,
  selectRejectedUploads,
} from '@app/features/uploads/selectors';
import { writeUploadRow } from '@app/features/uploads/uploadStorage';

import {
  advanceSeconds,
  installSimulatedTime,
} from '../support/app/simulatedTime';
import { startPhone } from '../support/app/startPhone';
import { startUploadScenario } from './uploadScenario';

installSimulatedTime();

/** Queues the renames "First" and "Second" without a network. */
async function startWithBacklog() {
  const scenario = await startUploadScenario();
  scenario.phone.services.network.setAirplaneMode(true);
  await scenario.renameTag('First');
  await scenario.renameTag('Second');
  const [{ id }] = selectPendingUploads(scenario.phone.getState());
  return { ...scenario, firstRowKey: `upload:${id}` };
}

function restartWithReadFailures(phone, failingKey, failureCount) {
  let remainingCount = failureCount;
  return startPhone({
    ...phone.stop(),
    prepareServices: ({ storage, lifecycle }) => {
      lifecycle.setForeground(false);
      const getItem = storage.getItem.bind(storage);
      storage.getItem = key =>
        key === failingKey && remainingCount-- > 0
          ? Promise.reject(new Error('I/O error'))
          : getItem(key);
    },
  });
}

test('a failed write fails the read-out, and the next one takes the events again', async () => {
  const { phone, fakeTag, readOut, getServerSeqs } =
    await startUploadScenario();
  fakeTag.logEvent({ sensor: 'tempC', value: 5 });
  const setItem = vi
    .spyOn(phone.services.storage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  const failedResult = await readOut();
  setItem.mockRestore();
  await readOut();

  expect(failedResult).toMatchObject({
    failure: 'saveFailed',
    newEventCount: 0,
  });
  expect(getServerSeqs()).toEqual([1]);
});

test('start-up reads no listed payload, even with an index over 2 MB', async () => {
  const { phone } = await startWithBacklog();
  const [firstUpload] = selectPendingUploads(phone.getState());
  for (let count = 0; count < 8000; count += 1) {
    const upload = { ...firstUpload, id: crypto.randomUUID() };
    await writeUploadRow(phone.services.storage, { upload, payload: {} });
  }
  // Without a session nothing is sent, so only start-up can read a payload.
  await phone.services.keystore.clear();
  const indexedPhone = await startPhone(phone.stop());
  await indexedPhone.runtime.flushState();

  const { services, getState } = await startPhone({
    ...indexedPhone.stop(),
    prepareServices: ({ storage }) => vi.spyOn(storage, 'getItem'),
  });

  expect(
    JSON.stringify(getState().uploads.pendingUploads).length,
  ).toBeGreaterThan(2 * 1024 * 1024);
  expect(services.storage.getItem).not.toHaveBeenCalledWith(
    expect.stringMatching(/^upload:/),
  );
});

test('an upload that is sent within a second causes no index write', async () => {
  const { phone, renameTag } = await startUploadScenario();
  const setItem = vi.spyOn(phone.services.storage, 'setItem');
  phone.services.network.setAirplaneMode(true);

  await renameTag('Insulin');
  await advanceSeconds(0.5);
  phone.services.network.setAirplaneMode(false);
  await advanceSeconds(5);

  expect(
    setItem.mock.calls.filter(([key]) => key.startsWith('persist:uploads')),
  ).toEqual([]);
});

test('a corrupt unlisted row does not block the queue', async () => {
  const { phone, firstRowKey, getServerName } = await startWithBacklog();
  await phone.services.storage.setItem(firstRowKey, '{"upl');

  await startPhone(phone.stop());
  await advanceSeconds(0);

  expect(getServerName()).toBe('Second');
});

test.each(['{"upl', 'null', '{}'])(
  'a listed row that holds %s becomes "Not sent"',
  async json => {
    const { phone, firstRowKey } = await startWithBacklog();
    await phone.services.storage.setItem(firstRowKey, json);

    phone.services.network.setAirplaneMode(false);
    await advanceSeconds(0);

    expect(selectRejectedUploads(phone.getState())).toMatchObject([
      { upload: { body: { name: 'First' } } },
    ]);
  },
);

test('keeps the order when an unlisted row is unreadable at first', async () => {
  const { phone, firstRowKey, getServerName, countEditRequests } =
    await startWithBacklog();

  await restartWithReadFailures(phone, firstRowKey, 2);
  await advanceSeconds(61);

  expect([countEditRequests(), getServerName()]).toEqual([2, 'Second']);
});

test('an unlisted row that stays unreadable stops blocking the queue', async () => {
  const { phone, firstRowKey, getServerName } = await startWithBacklog();

  await restartWithReadFailures(phone, firstRowKey, Infinity);
  await advanceSeconds(61);

  expect(getServerName()).toBe('Second');
});

test('a listed row that stays unreadable stops blocking its tag', async () => {
  const { phone, firstRowKey, getServerName } = await startWithBacklog();
  await phone.runtime.flushState();

  await restartWithReadFailures(phone, firstRowKey, Infinity);
  await advanceSeconds(3600 + 600);

  expect(getServerName()).toBe('Second');
});
