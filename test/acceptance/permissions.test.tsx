import { screen } from '@testing-library/react-native';

import { createScenario } from '../support/app/createScenario';
import { renderApp } from '../support/app/renderApp';
import { denyPermission, pressButton } from '../support/app/userActions';

async function openNearbyWithoutPermission(group, overrides = {}) {
  const { serverUrl, driver, registerTag } = await createScenario();
  const { fakeTag } = await registerTag('Vaccines pallet 7');
  const phone = await renderApp({
    serverUrl,
    session: driver,
    tags: [fakeTag],
    prepareServices: services => denyPermission(services, group),
    ...overrides,
  });
  await pressButton('Continue');
  return phone.services;
}

test('check 2: with Bluetooth denied, Nearby shows a blocking card with a settings link and no list', async () => {
  const { systemSettings } = await openNearbyWithoutPermission('bluetooth');
  await screen.findByText('Bluetooth access is needed');

  await pressButton('Open settings');

  expect(systemSettings.openedPages).toEqual(['app']);
  expect(screen.queryByText(/Vaccines|No tags in range/)).toBeNull();
});

test('lists tags when the user returns from allowing Bluetooth in the settings', async () => {
  const { lifecycle, permissions } =
    await openNearbyWithoutPermission('bluetooth');
  await screen.findByText('Bluetooth access is needed');

  lifecycle.setForeground(false);
  permissions.setGranted('bluetooth', true);
  lifecycle.setForeground(true);

  expect(await screen.findByText('Vaccines pallet 7')).toBeVisible();
});

test('lists tags with location denied, and says that positions are unknown', async () => {
  await openNearbyWithoutPermission('location');

  expect(await screen.findByText('Vaccines pallet 7')).toBeVisible();
  expect(
    screen.getByText('Without location, positions are unknown'),
  ).toBeVisible();
});

test('blocks Nearby with location denied on Android 11', async () => {
  await openNearbyWithoutPermission('location', {
    os: 'android',
    androidApiLevel: 30,
  });

  expect(await screen.findByText('Location access is needed')).toBeVisible();
});
