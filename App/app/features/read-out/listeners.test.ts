import { expect, test } from 'vitest';

import { selectOperationProgress } from '@app/features/tag-operations/slice';

import { buildEvents } from '../../../../dev/fakes/bluetooth/createTestClient';
import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
  runUntilSettled,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import { buildConfiguration } from '../../../../test/support/builders';
import { readOutTag } from './readOutTag';
import { selectReadOutResult, tagClosed, tagOpened } from './slice';

installSimulatedTime();

const VIOLATION = { sensor: 'tempC', value: 9.2 };

async function startBesideTwoTags() {
  const { api, registerTag, phoneOptions } = createFakeScenario();
  const [first, second] = ['Vaccines', 'Insulin'].map(name => {
    const { tag, fakeTag } = registerTag(name);
    return {
      tag,
      fakeTag,
      countServerEvents: () => api.organisation.listEvents(tag.id).length,
      getResult: () => selectReadOutResult(phone.getState(), tag),
      getProgress: () =>
        selectOperationProgress(phone.getState(), tag.deviceId),
    };
  });
  const phone = await startPhone({ ...phoneOptions, isInstantLink: false });
  await advanceSeconds(5);
  return { phone, first, second };
}

test('reads only the tag that advertises a violation', async () => {
  const { first, second } = await startBesideTwoTags();

  first.fakeTag.logEvent(VIOLATION);
  second.fakeTag.logEvent({ sensor: 'tempC', value: 5 });
  await advanceSeconds(5);

  expect([first.countServerEvents(), second.countServerEvents()]).toEqual([
    1, 0,
  ]);
});

test.each([
  [890, 1],
  [910, 2],
])(
  '%d s after a read-out, has read %d events',
  async (delayS, expectedCount) => {
    const { first } = await startBesideTwoTags();
    first.fakeTag.logEvent(VIOLATION);
    await advanceSeconds(5);

    first.fakeTag.logEvent(VIOLATION);
    await advanceSeconds(delayS);

    expect(first.countServerEvents()).toBe(expectedCount);
  },
);

test('reads a flag that has no event behind it once, not in a loop', async () => {
  const { first } = await startBesideTwoTags();
  first.fakeTag.update({ hasViolation: true });
  await advanceSeconds(5);
  const { endedAtMs } = first.getResult();

  await advanceSeconds(600);

  expect(first.getResult().endedAtMs).toBe(endedAtMs);
});

test('reads an unread violation before repeating a known one', async () => {
  const { phone, first, second } = await startBesideTwoTags();
  first.fakeTag.logEvent(VIOLATION);
  await advanceSeconds(5);
  const deviceIds = [first.tag.deviceId, second.tag.deviceId];
  deviceIds.forEach(deviceId => phone.dispatch(tagOpened(deviceId)));
  second.fakeTag.logEvent(VIOLATION);
  await advanceSeconds(1000);

  deviceIds.forEach(deviceId => phone.dispatch(tagClosed(deviceId)));
  await advanceSeconds(20);

  expect(second.getResult().endedAtMs).toBeLessThan(
    first.getResult().endedAtMs,
  );
});

test("starts none while the tag's screen is open", async () => {
  const { phone, first } = await startBesideTwoTags();
  phone.dispatch(tagOpened(first.tag.deviceId));

  first.fakeTag.logEvent(VIOLATION);
  await advanceSeconds(120);

  expect(first.countServerEvents()).toBe(0);
});

test.each([
  [45, 0],
  [75, 1],
])(
  '%d s after a failed read-out, has read %d events',
  async (delayS, expectedCount) => {
    const { phone, first } = await startBesideTwoTags();
    phone.services.bleCentral.enableFault('gattError133', 3);
    first.fakeTag.logEvent(VIOLATION);
    await advanceSeconds(10);

    await advanceSeconds(delayS);

    expect(first.countServerEvents()).toBe(expectedCount);
  },
);

test("aborts for the user's read-out of another tag", async () => {
  const { phone, first, second } = await startBesideTwoTags();
  first.fakeTag.update({ events: buildEvents(10_000), hasViolation: true });
  await advanceSeconds(5);

  const result = await runUntilSettled(phone.dispatch(readOutTag(second.tag)));

  expect([first.getResult().failure, result.failure]).toEqual([
    'cancelled',
    null,
  ]);
});

test("finishes one tag's read-out while another tag is open", async () => {
  const { phone, first, second } = await startBesideTwoTags();
  first.fakeTag.update({ events: buildEvents(2000) });
  const result = phone.dispatch(readOutTag(first.tag));
  await advanceSeconds(2);

  phone.dispatch(tagOpened(second.tag.deviceId));

  expect(await runUntilSettled(result)).toMatchObject({
    newEventCount: 2000,
    failure: null,
  });
});

test('reports progress only for the tag that is being read', async () => {
  const { phone, first, second } = await startBesideTwoTags();
  first.fakeTag.update({ events: buildEvents(2000) });

  phone.dispatch(readOutTag(first.tag));
  await advanceSeconds(2);

  expect(first.getProgress()).toMatchObject({ step: 'reading' });
  expect(second.getProgress()).toBeUndefined();
});

test('writes the stored configuration to a tag that lost it', async () => {
  const { first } = await startBesideTwoTags();

  first.fakeTag.update({ configuration: null });
  await advanceSeconds(20);

  expect(first.getResult()).toMatchObject({
    wasUnconfigured: true,
    failure: null,
  });
  expect(first.fakeTag.state.configuration).toMatchObject(buildConfiguration());
});

test('keeps the stored events of a tag that lost its configuration and log', async () => {
  const { phone, first } = await startBesideTwoTags();
  first.fakeTag.update({ events: buildEvents(3) });
  await runUntilSettled(phone.dispatch(readOutTag(first.tag)));

  first.fakeTag.update({ configuration: null, events: [] });
  await advanceSeconds(80);

  expect(first.getResult().wasUnconfigured).toBe(true);
  expect(first.countServerEvents()).toBe(3);
});
