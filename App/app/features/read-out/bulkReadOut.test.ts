import { expect, test } from 'vitest';

import { buildEvents } from '../../../../dev/fakes/bluetooth/createTestClient';
import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
  runUntilSettled,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import {
  retryBulkReadOut,
  startBulkReadOut,
  stopBulkReadOut,
} from './bulkReadOut';
import { selectBulkItems } from './bulkSlice';

installSimulatedTime();

async function startBesideThreeTags() {
  const { registerTag, phoneOptions } = createFakeScenario();
  const registrations = ['A', 'B', 'C'].map(name =>
    registerTag(name, { events: buildEvents(2) }),
  );
  const phone = await startPhone({ ...phoneOptions, isInstantLink: false });
  await advanceSeconds(5);
  return {
    phone,
    fakeTags: registrations.map(({ fakeTag }) => fakeTag),
    readOutAll: () =>
      phone.dispatch(startBulkReadOut(registrations.map(({ tag }) => tag))),
    /** Per tag: its failure, its count of new events, or undefined if not reached. */
    getOutcomes: () =>
      selectBulkItems(phone.getState()).map(
        ({ result }) => result?.failure ?? result?.newEventCount,
      ),
  };
}

test('goes on after a tag that is out of range', async () => {
  const { fakeTags, readOutAll, getOutcomes } = await startBesideThreeTags();
  fakeTags[1].update({ distanceM: 500 });

  await runUntilSettled(readOutAll());

  expect(getOutcomes()).toEqual([2, 'tagLost', 2]);
});

test('retries only the tags that failed', async () => {
  const { phone, fakeTags, readOutAll, getOutcomes } =
    await startBesideThreeTags();
  fakeTags[1].update({ distanceM: 500 });
  await runUntilSettled(readOutAll());
  fakeTags[1].update({ distanceM: 3 });

  await runUntilSettled(phone.dispatch(retryBulkReadOut()));

  expect(getOutcomes()).toEqual([2, 2, 2]);
});

test('cancels the current tag and skips the rest when stopped', async () => {
  const { phone, readOutAll, getOutcomes } = await startBesideThreeTags();
  const completion = readOutAll();

  phone.dispatch(stopBulkReadOut());
  await runUntilSettled(completion);

  expect(getOutcomes()).toEqual(['cancelled', undefined, undefined]);
});

test('stops when Bluetooth is off', async () => {
  const { phone, readOutAll, getOutcomes } = await startBesideThreeTags();
  phone.services.bleCentral.setState('PoweredOff');

  await runUntilSettled(readOutAll());

  expect(getOutcomes()).toEqual(['bluetoothOff', undefined, undefined]);
});
