import { expect, test, vi } from 'vitest';

import { saveTagEdit } from '@app/features/tags/saveTagUpdate';
import { selectTag } from '@app/features/tags/selectors';
import { connectionChanged } from '@app/redux/deviceSlice';

import { NETWORK_FAULTS } from '../fakes/networkFaults';
import {
  advanceSeconds,
  installSimulatedTime,
  runUntilSettled,
} from '../support/app/simulatedTime';
import { startPhone } from '../support/app/startPhone';
import { startUploadScenario } from './uploadScenario';

installSimulatedTime();

function delayResponses(api, delayMs) {
  api.interceptor = (_route, handleRequest) =>
    new Promise(resolve => setTimeout(() => resolve(handleRequest()), delayMs));
}

test('an offline rename survives a restart and arrives on reconnection', async () => {
  const { phone, tag, renameTag, getServerName } = await startUploadScenario();
  phone.services.network.setAirplaneMode(true);
  await renameTag('Insulin');
  const { services, getState } = await startPhone({
    ...phone.stop(),
    prepareServices: ({ network }) => network.setAirplaneMode(true),
  });
  const offlineName = selectTag(getState(), tag.id).name;

  services.network.setAirplaneMode(false);
  await advanceSeconds(0);

  expect([offlineName, getServerName()]).toEqual(['Insulin', 'Insulin']);
});

test.each([
  ['unreachable', 30],
  ['serverError', 30],
  ['captivePortal', 30],
  ['timeout', 15 + 30],
])(
  'after the fault %s, retries %d s after the request',
  async (fault, delayS) => {
    const { api, renameTag, countEditRequests } = await startUploadScenario();
    api.interceptor = NETWORK_FAULTS[fault];
    await renameTag('Insulin');

    await advanceSeconds(delayS - 0.5);
    const earlyCount = countEditRequests();
    await advanceSeconds(1);

    expect([earlyCount, countEditRequests()]).toEqual([1, 2]);
  },
);

test('backoff stops at 10 min, and the upload arrives after 20 timeouts', async () => {
  const { api, phone, renameTag, getServerName } = await startUploadScenario();
  phone.services.lifecycle.setForeground(false);
  const attemptTimesMs = [];
  api.interceptor = (route, handleRequest) => {
    if (route === 'PATCH /tags/:id') attemptTimesMs.push(Date.now());
    return attemptTimesMs.length > 20
      ? handleRequest()
      : NETWORK_FAULTS.timeout();
  };

  await renameTag('Insulin');
  await advanceSeconds(20 * 615);

  expect(attemptTimesMs[20] - attemptTimesMs[19]).toBe(615_000);
  expect(getServerName()).toBe('Insulin');
});

test('stores an event once after a lost response and a read-out by a second phone', async () => {
  const { api, manager, phoneOptions, fakeTag, readOut, getServerSeqs } =
    await startUploadScenario();
  const secondPhone = await startPhone({ ...phoneOptions, session: manager });
  await advanceSeconds(2);
  fakeTag.logEvent({ sensor: 'tempC', value: 5 });
  api.interceptor = NETWORK_FAULTS.lostResponse;
  await readOut();
  api.interceptor = null;

  const { newEventCount } = await readOut(secondPhone);
  await advanceSeconds(46);

  expect([newEventCount, getServerSeqs()]).toEqual([1, [1]]);
});

test('sends although the system reports no connection', async () => {
  const { phone, renameTag, getServerName } = await startUploadScenario();
  phone.dispatch(connectionChanged(false));

  await renameTag('Insulin');

  expect(getServerName()).toBe('Insulin');
});

test('retries at once when the app returns', async () => {
  const { api, phone, renameTag, getServerName } = await startUploadScenario();
  api.interceptor = NETWORK_FAULTS.serverError;
  await renameTag('Insulin');
  phone.services.lifecycle.setForeground(false);
  api.interceptor = null;

  phone.services.lifecycle.setForeground(true);
  await advanceSeconds(0);

  expect(getServerName()).toBe('Insulin');
});

test.each([20, 86_400])(
  'a clock set back by %d s does not postpone a retry',
  async offsetS => {
    const { api, renameTag, getServerName } = await startUploadScenario();
    api.interceptor = NETWORK_FAULTS.serverError;
    await renameTag('Insulin');
    api.interceptor = null;

    vi.setSystemTime(Date.now() - offsetS * 1000);
    await advanceSeconds(31);

    expect(getServerName()).toBe('Insulin');
  },
);

test('a tag that is backing off does not block another', async () => {
  const { api, phone, registerTag, renameTag } = await startUploadScenario();
  const otherTag = registerTag('Flowers').tag;
  api.interceptor = NETWORK_FAULTS.serverError;
  await renameTag('Insulin');
  api.interceptor = null;

  await phone.dispatch(saveTagEdit(otherTag, { name: 'Tulips' }));
  await advanceSeconds(0);

  expect(api.organisation.getTag(otherTag.id).name).toBe('Tulips');
});

test.each([
  ['when the queue has drained', 2000, 6000, 'Third'],
  ['after 25 s', 10_000, 25_000, 'Second'],
  ['when the queue backs off', 60_000, 15_000, 'Vaccines'],
])(
  'a background fetch ends %s',
  async (_title, responseDelayMs, expectedDurationMs, expectedName) => {
    const { api, phone, renameTag, getServerName } =
      await startUploadScenario();
    api.interceptor = NETWORK_FAULTS.unreachable;
    for (const name of ['First', 'Second', 'Third']) await renameTag(name);
    phone.services.lifecycle.setForeground(false);
    delayResponses(api, responseDelayMs);
    const startMs = Date.now();

    const endMs = await runUntilSettled(
      phone.services.backgroundTasks.runPeriodicTask().then(() => Date.now()),
    );

    expect([endMs - startMs, getServerName()]).toEqual([
      expectedDurationMs,
      expectedName,
    ]);
  },
);
