import { expect, test } from 'vitest';

import { selectTag } from '@app/features/tags/selectors';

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

async function startWithTag(state = {}) {
  const { api, registerTag, phoneOptions } = createFakeScenario();
  const { tag, fakeTag } = registerTag('Vaccines', state);
  const phone = await startPhone(phoneOptions);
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

function getTs(ageS) {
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
  fakeTag.logEvent({ sensor: 'tempC', value: 5, ts: getTs(610) });
  fakeTag.logEvent({ sensor: 'tempC', value: 5, ts: getTs(590) });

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
