import { screen, waitFor } from '@testing-library/react-native';

import { createScenario } from '../support/app/createScenario';
import { openTagDetail } from '../support/app/openTagDetail';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
} from '../support/app/userActions';

const OFFLINE = {
  prepareServices: ({ network }) => network.setAirplaneMode(true),
};

async function openTagOffline() {
  const scenario = await createScenario();
  const context = await openTagDetail(scenario);
  const { network } = context.phone.services;
  network.setAirplaneMode(true);
  return { ...scenario, ...context, network };
}

async function readOutOffline() {
  const context = await openTagOffline();
  context.logTemperatures([4.1, 4.2, 4.3]);
  await pressButton('Read out');
  await screen.findByText('Temperature 4.3 °C');
  return context;
}

async function renameTag(name) {
  await pressButton('Rename');
  await fillField('Name', name);
  await pressButton('Save');
  await screen.findByText('1 queued');
}

test('check 8: an offline read-out shows locally as "3 queued", and is uploaded afterwards', async () => {
  const { network, getStoredEvents } = await readOutOffline();
  expect(screen.getAllByText('Not sent yet')).toHaveLength(3);
  expect(screen.getByText('3 queued')).toBeVisible();

  network.setAirplaneMode(false);

  await waitFor(() =>
    expect(screen.queryByText(/queued|Not sent yet/)).toBeNull(),
  );
  expect(await getStoredEvents()).toHaveLength(3);
  expect(screen.getAllByText(/^Temperature 4\.\d °C$/)).toHaveLength(3);
});

test('opens Event Detail for a queued event', async () => {
  await readOutOffline();

  await pressText('Temperature 4.2 °C');

  expect(await screen.findByText('4.2 °C')).toBeVisible();
  expect(await screen.findByText('Not sent yet')).toBeVisible();
});

test('lists the queued uploads after a restart', async () => {
  const { phone } = await readOutOffline();
  await phone.restart(OFFLINE);

  await pressText('3 queued');

  expect(await screen.findByText('Tag details · 3 readings')).toBeVisible();
});

test('warns before signing out with a queue', async () => {
  const { phone } = await readOutOffline();
  await phone.restart(OFFLINE);
  await openTab('Settings');

  await pressText('Sign out');

  expect(
    await screen.findByText("Some items haven't been sent"),
  ).toBeOnTheScreen();
});

test('shows a refused rename as not sent, with the reason', async () => {
  const { network, registerTag } = await openTagOffline();
  await renameTag('Insulin');
  await registerTag('Insulin');

  network.setAirplaneMode(false);
  await pressText('Some items were not sent');

  expect(
    await screen.findByText('Another tag already has this name'),
  ).toBeVisible();
  expect(screen.getByText('New name “Insulin”')).toBeVisible();
});

test('shows a failed storage write as a failed read-out', async () => {
  const { phone, logTemperatures } = await openTagOffline();
  logTemperatures([5]);
  jest
    .spyOn(phone.services.storage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await pressButton('Read out');

  expect(await screen.findByText(/Couldn't save on this phone/)).toBeVisible();
});
