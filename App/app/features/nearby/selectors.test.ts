import { describe, expect, test } from 'vitest';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import { selectNearbyRows } from './selectors';

installSimulatedTime();

const OFFLINE = {
  prepareServices: ({ network }) => network.setAirplaneMode(true),
};

describe.each(['android', 'ios'])('on %s', os => {
  /** Returns 5 s into the first scan cycle. */
  async function startScanning({ phoneOptions }, overrides = {}) {
    const phone = await startPhone({
      ...phoneOptions,
      os,
      isInstantLink: false,
      ...overrides,
    });
    await advanceSeconds(5);
    return () => selectNearbyRows(phone.getState());
  }

  test('lists a new tag within 1 s of its first advertisement', async () => {
    const scenario = createFakeScenario();
    const getRows = await startScanning(scenario, { isInstantLink: true });

    scenario.addFakeTag({ modelCode: 2, batteryPct: 0 });
    await advanceSeconds(1);

    expect(getRows()).toMatchObject([
      { title: 'A4C138000001', status: 'new', model: 'T-200', batteryPct: 0 },
    ]);
  });

  test.each([
    [4, 87],
    [5, 50],
  ])(
    'shows after %d more seconds a battery of %d %%',
    async (delayS, batteryPct) => {
      const scenario = createFakeScenario();
      const fakeTag = scenario.addFakeTag({ batteryPct: 87 });
      const getRows = await startScanning(scenario);

      fakeTag.update({ batteryPct: 50 });
      await advanceSeconds(delayS);

      expect(getRows()).toMatchObject([{ batteryPct }]);
    },
  );

  test('shows a violation at once without moving its row', async () => {
    const scenario = createFakeScenario();
    scenario.registerTag('Pallet 1');
    const { fakeTag } = scenario.registerTag('Pallet 2');
    const getRows = await startScanning(scenario);
    await advanceSeconds(5);

    fakeTag.update({ hasViolation: true });
    await advanceSeconds(9);

    expect(getRows()).toMatchObject([
      { title: 'Pallet 1' },
      { title: 'Pallet 2', status: 'violation' },
    ]);
  });

  test('orders each cycle by violation, then by name with numbers in order', async () => {
    const scenario = createFakeScenario();
    scenario.registerTag('Pallet 10');
    scenario.registerTag('pallet 9');
    const { fakeTag } = scenario.registerTag('Zucchini');
    const getRows = await startScanning(scenario);

    fakeTag.update({ hasViolation: true });
    await advanceSeconds(5);

    expect(getRows().map(row => row.title)).toEqual([
      'Zucchini',
      'pallet 9',
      'Pallet 10',
    ]);
  });

  test('orders new tags by signal', async () => {
    const scenario = createFakeScenario();
    scenario.addFakeTag({ distanceM: 25 });
    scenario.addFakeTag({ distanceM: 1 });
    const getRows = await startScanning(scenario);

    await advanceSeconds(5);

    expect(getRows().map(row => row.title)).toEqual([
      'A4C138000002',
      'A4C138000001',
    ]);
  });

  test.each([
    [55, [{ isStale: false }]],
    [65, [{ isStale: true }]],
    [295, [{ isStale: true }]],
    [305, []],
  ])(
    'after %d s without an advertisement, lists %j',
    async (delayS, expectedRows) => {
      const scenario = createFakeScenario();
      const fakeTag = scenario.addFakeTag();
      const getRows = await startScanning(scenario);

      fakeTag.update({ distanceM: 500 });
      await advanceSeconds(delayS);

      expect(getRows()).toMatchObject(expectedRows);
    },
  );

  test('keeps an advertising tag current for 40 min', async () => {
    const scenario = createFakeScenario();
    scenario.addFakeTag();
    const getRows = await startScanning(scenario);

    await advanceSeconds(40 * 60);

    expect(getRows()).toMatchObject([{ isStale: false }]);
  });

  test('does not call a configured tag new before the tag list has loaded', async () => {
    const scenario = createFakeScenario();
    scenario.registerTag('Vaccines');

    const getRows = await startScanning(scenario, OFFLINE);

    expect(getRows()).toMatchObject([{ status: 'unidentified' }]);
  });

  test('shows the violation of a tag that is not in the tag list', async () => {
    const scenario = createFakeScenario();
    scenario.registerTag('Vaccines', { hasViolation: true });

    const getRows = await startScanning(scenario, OFFLINE);

    expect(getRows()).toMatchObject([{ status: 'violation', tagId: null }]);
  });

  test('names tags from the cache after an offline start', async () => {
    const scenario = createFakeScenario();
    scenario.registerTag('Vaccines');
    const onlinePhone = await startPhone(scenario.phoneOptions);
    await advanceSeconds(30);

    const getRows = await startScanning(
      { phoneOptions: onlinePhone.stop() },
      OFFLINE,
    );

    expect(getRows()).toMatchObject([{ title: 'Vaccines' }]);
  });
});
