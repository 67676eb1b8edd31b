import { screen } from '@testing-library/react-native';

import { createScenario } from '../support/app/createScenario';
import { renderApp } from '../support/app/renderApp';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
} from '../support/app/userActions';

async function openTeam() {
  const scenario = await createScenario();
  await renderApp({ serverUrl: scenario.serverUrl, session: scenario.manager });
  await openTab('Settings');
  await pressText('Team');
  await screen.findByText('Drivers');
  return scenario;
}

async function demoteSelf() {
  await pressText('You');
  await pressText('Driver');
  await pressButton('Save');
}

test('adds a member by e-mail address', async () => {
  const { orgId } = await openTeam();
  await pressButton('Add member');

  await fillField('E-mail address', ` New@${orgId}.example `);
  await pressButton('Save');

  expect(await screen.findByText(`new@${orgId}.example`)).toBeVisible();
});

test("ends a removed member's session at once", async () => {
  const { driver } = await openTeam();
  await pressText(driver.user.email);

  await pressText('Remove from team');
  await pressButton('Remove');
  await screen.findByText('Add member');

  await expect(driver.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('says why the last manager cannot be demoted', async () => {
  await openTeam();

  await demoteSelf();

  expect(await screen.findByText(/at least one manager/)).toBeVisible();
});

test('closes Team when a manager gives up the role', async () => {
  const { driver, manager } = await openTeam();
  await manager.patch(`/users/${driver.user.id}`, { role: 'manager' });

  await demoteSelf();

  expect(await screen.findByText(/^Driver at /)).toBeVisible();
  expect(screen.queryByText('Team')).toBeNull();
});
