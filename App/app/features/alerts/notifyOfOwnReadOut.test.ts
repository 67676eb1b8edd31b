import { expect, test } from 'vitest';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import {
  buildConfiguration,
  buildThresholds,
} from '../../../../test/support/builders';

installSimulatedTime();

const TWO_SENSOR_CONFIGURATION = buildConfiguration({
  thresholds: buildThresholds({ humidityPct: { enabled: true, max: 60 } }),
});

async function startOfflinePhone(role = 'driver') {
  const scenario = createFakeScenario();
  const { tag, fakeTag } = scenario.registerTag('Vaccines');
  const { services } = await startPhone({
    ...scenario.phoneOptions,
    session: scenario[role],
  });
  await advanceSeconds(5);
  services.network.setAirplaneMode(true);
  const { displayed } = services.notifications;

  return {
    tag,
    fakeTag,
    displayed,
    pushService: scenario.pushService,
    countSounds: () => displayed.filter(({ isAudible }) => isAudible).length,
    /** Logs one value every 5 min, then waits for the next automatic read-out. */
    async logTemperatures(values) {
      for (const value of values) {
        fakeTag.logEvent({ sensor: 'tempC', value });
        await advanceSeconds(300);
      }
      await advanceSeconds(900);
    },
  };
}

test('notifies a driver without a network', async () => {
  const { displayed, logTemperatures } = await startOfflinePhone();

  await logTemperatures([9.2]);

  expect(displayed).toMatchObject([
    { title: 'Vaccines — Temperature 9.2 °C, above 8 °C', isAudible: true },
  ]);
});

test.each([
  ['a steady excursion', 1, Array(9).fill(12)],
  ['an excess that doubles slowly', 2, [9, 9.2, 9.4, 9.6, 9.8, 10]],
  ['two excursions', 2, [9, 5, 5, 5, 5, 9]],
])('for %s, the sound count is %d', async (_name, expectedCount, values) => {
  const { countSounds, logTemperatures } = await startOfflinePhone();

  await logTemperatures(values);

  expect(countSounds()).toBe(expectedCount);
});

test("shows a new excursion rather than another sensor's continuing one", async () => {
  const { fakeTag, displayed, logTemperatures } = await startOfflinePhone();
  fakeTag.update({ configuration: TWO_SENSOR_CONFIGURATION });
  fakeTag.logEvent({ sensor: 'humidityPct', value: 90 });
  await advanceSeconds(300);

  fakeTag.logEvent({ sensor: 'humidityPct', value: 90 });
  await logTemperatures([9.2]);

  expect(displayed.at(-1)).toMatchObject({
    title: 'Vaccines — Temperature 9.2 °C, above 8 °C',
    isAudible: true,
  });
});

test("shows the worse of two sensors' new excursions", async () => {
  const { fakeTag, displayed, logTemperatures } = await startOfflinePhone();
  fakeTag.update({ configuration: TWO_SENSOR_CONFIGURATION });

  fakeTag.logEvent({ sensor: 'humidityPct', value: 61 });
  await logTemperatures([25]);

  expect(displayed).toMatchObject([
    { title: 'Vaccines — Temperature 25 °C, above 8 °C' },
  ]);
});

test("stays silent when a manager's own read-out comes back as a push", async () => {
  const { tag, displayed, pushService, countSounds, logTemperatures } =
    await startOfflinePhone('manager');
  await logTemperatures([9.2]);
  const delivery = {
    ...JSON.parse(displayed[0].payload),
    id: 'delivery-1',
    kind: 'opened',
    deviceId: tag.deviceId,
  };

  const isConfirmed = await pushService.emitMessage({
    type: 'deliveries',
    deliveries: [delivery],
  });

  expect([isConfirmed, countSounds()]).toEqual([true, 1]);
});
