import { expect, test } from 'vitest';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import { buildMeasurement } from '../../../../test/support/builders';

installSimulatedTime();

function buildDelivery(value, overrides = {}) {
  return {
    id: crypto.randomUUID(),
    tagId: 'tag-1',
    deviceId: 'A4C138000001',
    tagName: 'Vaccines',
    kind: 'opened',
    event: buildMeasurement({ value }),
    incidentViolationCount: 1,
    ...overrides,
  };
}

async function startManagerPhone() {
  const { phoneOptions, manager, pushService } = createFakeScenario();
  const { services } = await startPhone({ ...phoneOptions, session: manager });
  return {
    notifications: services.notifications,
    emitDeliveries: (...deliveries) =>
      pushService.emitMessage({ type: 'deliveries', deliveries }),
  };
}

test("shows the worst of a tag's deliveries", async () => {
  const { notifications, emitDeliveries } = await startManagerPhone();

  await emitDeliveries(buildDelivery(9), buildDelivery(25), buildDelivery(8.1));

  expect(notifications.displayed).toMatchObject([
    { title: 'Vaccines — Temperature 25 °C, above 8 °C' },
  ]);
});

test('confirms a repeated delivery without showing it again', async () => {
  const { notifications, emitDeliveries } = await startManagerPhone();
  const delivery = buildDelivery(9);
  await emitDeliveries(delivery);

  expect(await emitDeliveries(delivery)).toBe(true);
  expect(notifications.displayed).toHaveLength(1);
});

test('does not confirm a delivery that the system would hide', async () => {
  const { notifications, emitDeliveries } = await startManagerPhone();
  notifications.setAllowed(false);

  expect(await emitDeliveries(buildDelivery(9))).toBe(false);
});

test.each([
  [59, false],
  [60, true],
])(
  'after %d s, the next incident has isAudible %s',
  async (delayS, isAudible) => {
    const { notifications, emitDeliveries } = await startManagerPhone();
    await emitDeliveries(buildDelivery(9));
    await advanceSeconds(delayS);

    await emitDeliveries(
      buildDelivery(30, { tagId: 'tag-2', deviceId: 'A4C138000002' }),
    );

    expect(notifications.displayed[1]).toMatchObject({
      isAudible,
      isUpdate: false,
    });
  },
);
