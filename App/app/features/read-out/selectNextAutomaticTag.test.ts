import { expect, test, vi } from 'vitest';

import { DAY_MS } from '@haulfinch/data';

import { replaceNextStream } from '../../../../dev/fakes/bluetooth/replaceNextStream';
import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';

installSimulatedTime();

const VIOLATION = { sensor: 'tempC', value: 9.2 };

function createViolationScenario() {
  const { api, registerTag, phoneOptions } = createFakeScenario();
  const { tag, fakeTag } = registerTag('Vaccines');
  fakeTag.logEvent(VIOLATION);
  const countServerEvents = () => api.organisation.listEvents(tag.id).length;
  return { fakeTag, phoneOptions, countServerEvents };
}

test('retries after 1 min when a corrupt stream contained no violation', async () => {
  const { fakeTag, phoneOptions, countServerEvents } =
    createViolationScenario();
  replaceNextStream(fakeTag, ['x'.repeat(1025)]);

  await startPhone(phoneOptions);
  await advanceSeconds(90);

  expect(countServerEvents()).toBe(1);
});

test("repeats a read-out after the phone's clock is set back", async () => {
  const { fakeTag, phoneOptions, countServerEvents } =
    createViolationScenario();
  await startPhone(phoneOptions);
  await advanceSeconds(10);
  fakeTag.logEvent(VIOLATION);

  vi.setSystemTime(Date.now() - DAY_MS);
  await advanceSeconds(910);

  expect(countServerEvents()).toBe(2);
});

test("reads a tag whose lastReadAt is ahead of the phone's clock", async () => {
  const { fakeTag, phoneOptions, countServerEvents } =
    createViolationScenario();
  const otherPhone = await startPhone(phoneOptions);
  await advanceSeconds(10);
  otherPhone.stop();
  fakeTag.logEvent(VIOLATION);
  vi.setSystemTime(Date.now() - DAY_MS);

  await startPhone(phoneOptions);
  await advanceSeconds(60);

  expect(countServerEvents()).toBe(2);
});
