import { Platform } from 'react-native';

import { screen } from '@testing-library/react-native';

import { createScenario } from '../support/app/createScenario';
import { openTagDetail } from '../support/app/openTagDetail';
import { startPhone } from '../support/app/startPhone';
import { denyPermission, pressButton } from '../support/app/userActions';
import { waitUntil } from '../support/waitUntil';

test('check 6: of 5 events with 3 already stored, exactly 2 new ones appear on the timeline', async () => {
  const { logTemperatures } = await openTagDetail(await createScenario());
  logTemperatures([4.1, 4.2, 4.3]);
  await pressButton('Read out');
  await screen.findByText('3 new readings');
  logTemperatures([4.4, 4.5]);

  await pressButton('Read out');

  expect(await screen.findByText('2 new readings')).toBeVisible();
  await screen.findByText('Temperature 4.5 °C');
  expect(screen.getAllByText(/^Temperature 4\.\d °C$/)).toHaveLength(5);
});

test("check 7: 9.2 °C with max 8 is a violation, and reaches a manager's phone within 30 s", async () => {
  const scenario = await createScenario();
  const { serverUrl, manager } = scenario;
  const managerPhone = await startPhone({
    serverUrl,
    session: manager,
    os: Platform.OS,
  });
  await managerPhone.waitForPushConnection();
  const { logTemperatures, getStoredEvents } = await openTagDetail(scenario);
  logTemperatures([9.2]);

  await pressButton('Read out');

  const { displayed } = managerPhone.services.notifications;
  expect(await waitUntil(() => displayed[0], 30_000)).toMatchObject({
    title: 'Vaccines pallet 7 — Temperature 9.2 °C, above 8 °C',
    isAudible: true,
  });
  expect(await getStoredEvents()).toMatchObject([{ isViolation: true }]);
  expect(await screen.findByText('Violation')).toBeVisible();
});

test('check 12: with location denied, events are saved and the timeline shows "position unknown"', async () => {
  const { phone, logTemperatures, getStoredEvents } = await openTagDetail(
    await createScenario(),
  );
  phone.services.lifecycle.setForeground(false);
  denyPermission(phone.services, 'location');
  phone.services.lifecycle.setForeground(true);
  logTemperatures([5]);

  await pressButton('Read out');

  expect(await screen.findByText(/position unknown/)).toBeVisible();
  await phone.waitForUploads();
  expect(await getStoredEvents()).toMatchObject([
    { value: 5, lat: null, lng: null },
  ]);
});

test('shows "Incomplete" with the saved count when one event is corrupt', async () => {
  const { logTemperatures } = await openTagDetail(await createScenario());
  logTemperatures([4.1, null, 4.3]);

  await pressButton('Read out');

  expect(await screen.findByText('Incomplete')).toBeVisible();
  expect(screen.getByText(/Saved so far: 2 new readings/)).toBeVisible();
});

test('reports that a lost configuration was written again', async () => {
  const { fakeTag } = await openTagDetail(await createScenario());
  fakeTag.update({ configuration: null });
  await screen.findByText('This tag has lost its settings');

  await pressButton('Read out');

  expect(
    await screen.findByText(
      'The tag had lost its settings. They were written again.',
    ),
  ).toBeVisible();
  expect(fakeTag.state.configuration.thresholds.tempC).toEqual({
    enabled: true,
    min: 2,
    max: 8,
  });
});
