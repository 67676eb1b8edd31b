import { expect, test } from 'vitest';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import { installSimulatedTime } from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import { buildMeasurement } from '../../../../test/support/builders';
import { notifyOfOwnReadOut } from './notifyOfOwnReadOut';

installSimulatedTime();

function buildViolation(timeOfDay) {
  const occurredAt = `2027-01-07T${timeOfDay}:00.000Z`;
  return buildMeasurement({ value: 9, occurredAt });
}

/** A manager's phone that has notified its user of a violation at 11:00. */
async function startWithLocalIncident() {
  const { registerTag, phoneOptions, manager, pushService } =
    createFakeScenario();
  const { tag } = registerTag('Vaccines');
  const phone = await startPhone({ ...phoneOptions, session: manager });
  await phone.dispatch(notifyOfOwnReadOut(tag, [buildViolation('11:00')]));
  const { displayed } = phone.services.notifications;
  return { phone, tag, pushService, displayed };
}

test('a pushed incident that precedes the local incident is not an update', async () => {
  const { tag, pushService, displayed } = await startWithLocalIncident();
  const delivery = {
    id: 'delivery-1',
    kind: 'opened',
    tagId: tag.id,
    deviceId: tag.deviceId,
    tagName: tag.name,
    event: buildViolation('08:00'),
  };

  await pushService.emitMessage({ type: 'deliveries', deliveries: [delivery] });

  expect(displayed[1].isUpdate).toBe(false);
});

test.each([
  ['violation', true],
  ['ok', false],
])(
  'the next violation of a tag with condition %s has isUpdate %s',
  async (condition, isUpdate) => {
    const { phone, tag, displayed } = await startWithLocalIncident();

    await phone.dispatch(
      notifyOfOwnReadOut({ ...tag, condition }, [buildViolation('11:05')]),
    );

    expect(displayed[1].isUpdate).toBe(isUpdate);
  },
);
