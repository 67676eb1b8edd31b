import { expect, test } from 'vitest';

import { selectNearbyRows } from '@app/features/nearby/selectors';
import { selectSighting } from '@app/features/scanning/selectors';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
  runUntilSettled,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import { buildConfiguration } from '../../../../test/support/builders';
import { findSetupConflict } from './findSetupConflict';
import { setUpTag } from './setUpTag';

installSimulatedTime();

/** The phone reports the old flags for 30 s after the configuration write. */
async function setUpTagWithStaleFlags(os) {
  const { phoneOptions, addFakeTag } = createFakeScenario();
  const { deviceId } = addFakeTag({ hasViolation: true }).state;
  const phone = await startPhone({ ...phoneOptions, os });
  await advanceSeconds(2);
  phone.services.bleCentral.enableFault('staleFlags');
  const advertisement = selectSighting(phone.getState(), deviceId);
  await runUntilSettled(
    phone.dispatch(
      setUpTag({
        advertisement,
        name: 'Vaccines',
        configuration: buildConfiguration(),
        profileId: null,
      }),
    ),
  );
  return { phone, advertisement };
}

test.each(['android', 'ios'])(
  'on %s, stale flags give the row no "new" or "violation" status',
  async os => {
    const { phone } = await setUpTagWithStaleFlags(os);

    const statuses = new Set();
    for (let elapsedS = 0; elapsedS < 40; elapsedS += 1) {
      statuses.add(selectNearbyRows(phone.getState())[0].status);
      await advanceSeconds(1);
    }

    expect([...statuses]).toEqual(['unknown']);
  },
);

test.each(['android', 'ios'])(
  'on %s, stale flags allow no second registration',
  async os => {
    const { phone, advertisement } = await setUpTagWithStaleFlags(os);

    const conflict = await phone.dispatch(
      findSetupConflict(advertisement, 'Insulin'),
    );

    expect(conflict).toBe('ownOrganisation');
  },
);
