import { screen } from '@testing-library/react-native';

import { createScenario } from '../support/app/createScenario';
import { renderApp } from '../support/app/renderApp';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
} from '../support/app/userActions';
import { buildConfiguration } from '../support/builders';

async function openTemplates(role) {
  const scenario = await createScenario();
  const { server, serverUrl, orgId } = scenario;
  await server.createTemplate(orgId, {
    name: 'Pharma',
    ...buildConfiguration(),
  });
  await renderApp({ serverUrl, session: scenario[role] });
  await openTab('Templates');
  await screen.findByText('Pharma');
}

test('check 11: a driver has no create, edit or delete controls in Templates', async () => {
  const queryControl = () =>
    screen.queryByRole('button', { name: /create|edit|save|delete/i });
  await openTemplates('driver');
  expect(queryControl()).toBeNull();

  await pressText('Pharma');

  expect(await screen.findByText('2 to 8 °C')).toBeVisible();
  expect(queryControl()).toBeNull();
});

test('creates a template from a preset', async () => {
  await openTemplates('manager');
  await pressButton('Create template');

  await pressButton('Frozen');
  await pressButton('Save');

  expect(await screen.findByText('Temperature up to −18 °C')).toBeVisible();
});

test('edits a template', async () => {
  await openTemplates('manager');
  await pressText('Pharma');

  await fillField('Temperature max', '6');
  await pressButton('Save');

  expect(await screen.findByText('Temperature 2 to 6 °C')).toBeVisible();
});

test('shows the empty state after the last template is deleted', async () => {
  await openTemplates('manager');
  await pressText('Pharma');

  await pressText('Delete template');
  await pressButton('Delete');

  expect(await screen.findByText('Create your first template.')).toBeVisible();
});
