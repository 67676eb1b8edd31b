import { expect, test } from 'vitest';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';

installSimulatedTime();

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
  ['a steady excursion', Array(24).fill(12), 1],
  ['an excess that doubles slowly', [9, 9.2, 9.4, 9.6, 9.8, 10], 2],
  ['two excursions', [9, 5, 5, 5, 5, 9], 2],
])(
  'for %s, plays the expected number of sounds',
  async (_name, values, expectedCount) => {
    const { countSounds, logTemperatures } = await startOfflinePhone();

    await logTemperatures(values);

    expect(countSounds()).toBe(expectedCount);
  },
);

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
