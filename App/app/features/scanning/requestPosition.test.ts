import { expect, test, vi } from 'vitest';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import { installSimulatedTime } from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import { requestPosition } from './requestPosition';

installSimulatedTime();

test('falls back to the network position when GPS times out', async () => {
  const { services, dispatch } = await startPhone(
    createFakeScenario().phoneOptions,
  );
  const getPosition = vi
    .spyOn(services.location, 'getCurrentPosition')
    .mockRejectedValueOnce(new Error('timed out'));

  expect(await dispatch(requestPosition())).toMatchObject({ lat: 51.885 });
  expect(getPosition.mock.lastCall[0].enableHighAccuracy).toBe(false);
});
