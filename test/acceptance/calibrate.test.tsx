import { screen } from '@testing-library/react-native';

import { createScenario } from '../support/app/createScenario';
import { openTagDetail } from '../support/app/openTagDetail';
import { pressButton } from '../support/app/userActions';

test('check 10: calibrating a shaken tag shows "movement detected, retry" and writes nothing', async () => {
  const { fakeTag } = await openTagDetail(await createScenario());
  fakeTag.update({ isShaking: true });
  await pressButton('Calibrate');

  await pressButton('Start');

  expect(await screen.findByText('movement detected, retry')).toBeVisible();
  expect(fakeTag.state.calibration).toBeNull();
});

test('stores the offset of a still tag on the tag and on the server', async () => {
  const { phone, fakeTag, getStoredTag } = await openTagDetail(
    await createScenario(),
  );
  await pressButton('Calibrate');

  await pressButton('Start');
  await screen.findByText('The tag is still');
  await screen.findByText('Calibrated');
  await phone.waitForUploads();

  const { x, y, z } = fakeTag.state.calibration;
  expect(Math.hypot(x, y, z)).toBeCloseTo(1, 1);
  expect((await getStoredTag()).calibration.z).toBeCloseTo(z);
});
