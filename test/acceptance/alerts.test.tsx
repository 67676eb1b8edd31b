import { screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@haulfinch/data';

import { createScenario } from '../support/app/createScenario';
import { renderApp } from '../support/app/renderApp';
import { startPhone } from '../support/app/startPhone';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
} from '../support/app/userActions';
import { buildEvent, uploadEvents } from '../support/server/apiFixtures';
import { waitUntil } from '../support/waitUntil';

/** An organisation whose tag has logged `values`, one a minute. */
async function createIncident(values = [9.2]) {
  const scenario = await createScenario();
  const { tag } = await scenario.registerTag('Vaccines pallet 7');
  await uploadEvents(
    scenario.driver,
    tag,
    values.map((value, index) => buildEvent(index + 1, value)),
  );
  return { ...scenario, tag };
}

async function openAlerts({ serverUrl }, session) {
  const phone = await renderApp({ serverUrl, session });
  await openTab('Alerts');
  return phone;
}

test('shows that both thresholds were crossed, in one alert of four readings', async () => {
  const scenario = await createIncident([1, 9, 9, 9]);
  await openAlerts(scenario, scenario.manager);

  await pressText(/· 1 alert$/);

  expect(await screen.findByText('4 readings')).toBeVisible();
  expect(screen.getByText('Highest reading')).toBeVisible();
  expect(screen.getByText('Lowest reading')).toBeVisible();
});

test('lists a violation that was uploaded five hours late with the time of its occurrence', async () => {
  const scenario = await createScenario();
  const { tag } = await scenario.registerTag('Vaccines pallet 7');
  const occurredAt = new Date(Date.now() - 5 * HOUR_MS);
  const expectedTime = occurredAt.toLocaleTimeString('en-GB', {
    timeStyle: 'short',
  });
  await uploadEvents(scenario.driver, tag, [
    buildEvent(1, 9.2, { occurredAt: occurredAt.toISOString() }),
  ]);

  await openAlerts(scenario, scenario.manager);

  expect(
    await screen.findByText(`${expectedTime} · 1 alert`, { exact: false }),
  ).toBeVisible();
});

test('lets a manager acknowledge with a note', async () => {
  const scenario = await createIncident();
  await openAlerts(scenario, scenario.manager);
  await pressText('Vaccines pallet 7');
  await pressButton('Acknowledge');

  await fillField('Note (optional)', 'Called the driver');
  await pressButton('Acknowledge');

  expect(await screen.findByText(/“Called the driver”/)).toHaveTextContent(
    scenario.manager.user.email,
    { exact: false },
  );
});

test('shows a driver the incident without the acknowledge action', async () => {
  const scenario = await createIncident();
  await openAlerts(scenario, scenario.driver);

  await pressText('Vaccines pallet 7');

  expect(
    await screen.findByText('No manager has acknowledged this yet'),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

test("updates the unacknowledged list on another phone's acknowledgement", async () => {
  const scenario = await createIncident();
  const phone = await openAlerts(scenario, scenario.manager);
  await pressText('Unacknowledged 1');
  await phone.waitForPushConnection();

  await scenario.manager.post(`/tags/${scenario.tag.id}/acknowledgements`, {});

  expect(await screen.findByText('Nothing to acknowledge')).toBeVisible();
});

test("removes the notification on another phone's acknowledgement", async () => {
  const { serverUrl, manager, tag } = await createIncident();
  const { services } = await startPhone({ serverUrl, session: manager });
  await waitUntil(() => services.notifications.getTray().length === 1);

  await manager.post(`/tags/${tag.id}/acknowledgements`, {});

  await waitFor(() => expect(services.notifications.getTray()).toEqual([]));
});

test('shows the incident and the tab badge after an offline start', async () => {
  const scenario = await createIncident();
  const phone = await openAlerts(scenario, scenario.manager);
  await screen.findByText('Vaccines pallet 7');

  await phone.restart({
    prepareServices: ({ network }) => network.setAirplaneMode(true),
  });
  await openTab('Alerts');

  expect(
    await screen.findByText('Temperature 9.2 °C, above 8 °C'),
  ).toBeVisible();
  expect(screen.getByLabelText('Alerts tab, 1 unacknowledged')).toBeVisible();
});

test('opens Event Detail for a notification tapped before the session is restored', async () => {
  const { serverUrl, manager, driver } = await createIncident();
  const firstRun = await startPhone({ serverUrl, session: manager });
  const { payload } = await waitUntil(
    () => firstRun.services.notifications.displayed[0],
  );
  firstRun.stop();

  await renderApp({
    serverUrl,
    session: manager,
    prepareServices: ({ notifications }) =>
      notifications.setLaunchPayload(payload),
  });

  expect(await screen.findByText(driver.user.email)).toBeVisible();
  expect(
    screen.getByLabelText('Chart around Temperature 9.2 °C, above 8 °C'),
  ).toBeVisible();
});

test('displays a pending alert in a background fetch, with no screen', async () => {
  const { serverUrl, manager } = await createIncident();
  const { services } = await startPhone({
    serverUrl,
    session: manager,
    prepareServices: ({ lifecycle }) => lifecycle.setForeground(false),
  });

  await services.backgroundTasks.runPeriodicTask();

  expect(services.notifications.displayed).toHaveLength(1);
});

test('sends a test notification through the server', async () => {
  const { serverUrl, manager } = await createScenario();
  const { services } = await renderApp({ serverUrl, session: manager });
  await openTab('Settings');
  await screen.findByText('Connected to the server');

  await pressText('Send a test notification');

  expect(await screen.findByText('It arrived on this phone')).toBeVisible();
  expect(services.notifications.displayed).toMatchObject([
    { title: 'Test notification' },
  ]);
});

test('warns in Settings when alerts are muted', async () => {
  const { serverUrl, manager } = await createScenario();
  await renderApp({
    serverUrl,
    session: manager,
    prepareServices: ({ notifications }) => {
      notifications.isSoundOff = true;
    },
  });

  await openTab('Settings');

  expect(await screen.findByText('Alerts are set to silent')).toBeVisible();
});

test('turns notifications off on the server, and disconnects', async () => {
  const { serverUrl, manager } = await createScenario();
  const phone = await renderApp({ serverUrl, session: manager });
  await phone.waitForPushConnection();
  await openTab('Settings');

  await pressText('Notifications');

  await waitFor(() =>
    expect(
      screen.getByRole('switch', { name: /Notifications/ }),
    ).not.toBeChecked(),
  );
  expect((await manager.get('/me')).hasNotificationsEnabled).toBe(false);
  expect(phone.getState().alerts.isPushConnected).toBe(false);
});
