import { expect, test } from 'vitest';

import { selectTag } from '@app/features/tags/selectors';

import { buildEvents } from '../../../../dev/fakes/bluetooth/createTestClient';
import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
  runUntilSettled,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import {
  buildConfiguration,
  buildThresholds,
} from '../../../../test/support/builders';
import { readOutTag } from './readOutTag';

installSimulatedTime();

async function startWithTag(state = {}, phoneOverrides = {}) {
  const { api, registerTag, phoneOptions } = createFakeScenario();
  const { tag, fakeTag } = registerTag('Vaccines', state);
  const phone = await startPhone({ ...phoneOptions, ...phoneOverrides });
  await advanceSeconds(1);

  return {
    phone,
    fakeTag,
    async readOut() {
      const result = await runUntilSettled(phone.dispatch(readOutTag(tag)));
      await advanceSeconds(0);
      return result;
    },
    getPhoneTag: () => selectTag(phone.getState(), tag.id),
    getServerTag: () => api.organisation.getTag(tag.id),
    getServerEvents: () => api.organisation.listEvents(tag.id),
  };
}

function getPastEpochS(ageS) {
  return Math.floor(Date.now() / 1000) - ageS;
}

test('shows a violation without a network', async () => {
  const { phone, fakeTag, readOut, getPhoneTag } = await startWithTag();
  phone.services.network.setAirplaneMode(true);
  fakeTag.logEvent({ sensor: 'tempC', value: 9.2 });

  await readOut();

  expect(getPhoneTag().condition).toBe('violation');
});

test('skips an event that is queued but not uploaded', async () => {
  const { phone, fakeTag, readOut } = await startWithTag();
  phone.services.network.setAirplaneMode(true);
  fakeTag.logEvent({ sensor: 'tempC', value: 5 });
  await readOut();

  expect(await readOut()).toMatchObject({ newEventCount: 0, failure: null });
});

test("gives the phone's position only to events of the last 10 min", async () => {
  const { phone, fakeTag, readOut, getServerEvents } = await startWithTag();
  phone.services.location.setPosition({ lat: 0, lng: 0 });
  fakeTag.logEvent({ sensor: 'tempC', value: 5, ts: getPastEpochS(610) });
  fakeTag.logEvent({ sensor: 'tempC', value: 5, ts: getPastEpochS(590) });

  await readOut();

  expect(getServerEvents()).toMatchObject([
    { tagSeq: 2, lat: 0, lng: 0 },
    { tagSeq: 1, lat: null, lng: null },
  ]);
});

test('makes the condition ok after an empty read-out', async () => {
  const { readOut, getServerTag } = await startWithTag();

  await readOut();

  expect(getServerTag().condition).toBe('ok');
});

test('refreshes the firmware version and the operating hours', async () => {
  const { fakeTag, readOut, getServerTag } = await startWithTag();
  fakeTag.update({ firmware: '2.5.0', operatingHours: 900 });

  await readOut();

  expect(getServerTag()).toMatchObject({
    firmware: '2.5.0',
    operatingHours: 900,
  });
});

test('evaluates events against a configuration that another phone wrote', async () => {
  const thresholds = buildThresholds({ tempC: { enabled: true, max: 4 } });
  const { fakeTag, readOut, getServerEvents } = await startWithTag({
    configuration: buildConfiguration({ thresholds }),
  });
  fakeTag.logEvent({ sensor: 'tempC', value: 5 });

  const result = await readOut();

  expect(result.hasConfigurationChanged).toBe(true);
  expect(getServerEvents()).toMatchObject([
    { thresholdMax: 4, isViolation: true },
  ]);
});

test('stores the log under the next epoch after a counter reset', async () => {
  const { fakeTag, readOut, getServerEvents } = await startWithTag({
    events: buildEvents(2),
  });
  await readOut();
  fakeTag.update({ events: buildEvents(1, 1_719_000_000) });

  expect(await readOut()).toMatchObject({
    newEventCount: 1,
    hasCounterReset: true,
  });
  expect(getServerEvents().map(event => event.sequenceEpoch)).toEqual([
    1, 0, 0,
  ]);
});

test('evaluates an event with an invalid clock', async () => {
  const { fakeTag, readOut } = await startWithTag();
  fakeTag.logEvent({ sensor: 'tempC', value: 9.2, ts: 60 });

  expect(await readOut()).toMatchObject({
    violationCount: 1,
    hasInvalidClock: true,
  });
});

test('requests a new position when the transfer has taken over 60 s', async () => {
  const { phone, fakeTag, readOut, getServerEvents } = await startWithTag(
    { events: buildEvents(11_000) },
    { os: 'ios', isInstantLink: false },
  );
  fakeTag.logEvent({ sensor: 'tempC', value: 5 });
  setTimeout(
    () => phone.services.location.setPosition({ lat: 1, lng: 2 }),
    30_000,
  );

  await readOut();

  expect(getServerEvents()[0]).toMatchObject({ lat: 1, lng: 2 });
});

test('saves the received events, but no read time, when the app goes to the background', async () => {
  const { phone, readOut, getServerEvents, getServerTag } = await startWithTag(
    { events: buildEvents(5000) },
    { isInstantLink: false },
  );
  setTimeout(() => phone.services.lifecycle.setForeground(false), 4000);

  const { failure, newEventCount } = await readOut();

  expect(failure).toBe('interrupted');
  expect(newEventCount).toBeGreaterThan(0);
  expect(getServerEvents()).toHaveLength(newEventCount);
  expect(getServerTag().lastReadAt).toBeNull();
});

test('keeps the screen on only during the read-out', async () => {
  const { phone, readOut } = await startWithTag();

  const result = readOut();
  const wasScreenKeptOn = phone.services.keepAwake.isScreenKeptOn;
  await result;

  expect([wasScreenKeptOn, phone.services.keepAwake.isScreenKeptOn]).toEqual([
    true,
    false,
  ]);
});

test.each([
  [3, 'success'],
  [500, 'failure'],
])('at %d m, ends with %s feedback', async (distanceM, expectedOutcome) => {
  const { phone, readOut } = await startWithTag({ distanceM });

  await readOut();

  expect(phone.services.haptics.playedOutcomes).toEqual([expectedOutcome]);
});

test('restores lost settings although the log has a corrupt record', async () => {
  const { fakeTag, readOut } = await startWithTag();
  fakeTag.update({ configuration: null });
  fakeTag.logEvent({ sensor: 'tempC', value: null });

  await readOut();

  expect(fakeTag.state.configuration).toMatchObject(buildConfiguration());
});

test('reports the result of the read-out that it had to wait for', async () => {
  const { phone, getPhoneTag, readOut } = await startWithTag(
    { events: buildEvents(3) },
    { isInstantLink: false },
  );
  phone.dispatch(readOutTag(getPhoneTag()));

  expect(await readOut()).toMatchObject({ newEventCount: 3 });
});
