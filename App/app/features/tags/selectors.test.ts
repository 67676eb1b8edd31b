import { expect, test } from 'vitest';

import { selectPendingUploads } from '@app/features/uploads/selectors';
import { uploadFailed } from '@app/features/uploads/slice';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import { selectTagsByDeviceId } from './selectors';

installSimulatedTime();

test('returns the identical tags after a failed attempt at a sighting upload', async () => {
  const { registerTag, phoneOptions } = createFakeScenario();
  registerTag('Vaccines');
  const { services, dispatch, getState } = await startPhone(phoneOptions);
  await advanceSeconds(1);
  services.network.setAirplaneMode(true);
  await advanceSeconds(10);
  const { id } = selectPendingUploads(getState()).find(
    ({ kind }) => kind === 'sightings',
  );
  const previousTags = selectTagsByDeviceId(getState());

  dispatch(uploadFailed({ id, failedAtMs: Date.now() }));

  expect(selectTagsByDeviceId(getState())).toBe(previousTags);
});
