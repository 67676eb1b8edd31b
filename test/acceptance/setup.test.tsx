import { screen } from '@testing-library/react-native';

import { createFakeTag, createScenario } from '../support/app/createScenario';
import { renderApp } from '../support/app/renderApp';
import { fillField, pressButton, pressText } from '../support/app/userActions';
import { buildConfiguration } from '../support/builders';

async function openSetup({ serverUrl, driver }, fakeTag = createFakeTag()) {
  const phone = await renderApp({
    serverUrl,
    session: driver,
    tags: [fakeTag],
  });
  await pressText(fakeTag.state.deviceId);
  return { phone, fakeTag };
}

async function saveSetup(name) {
  await fillField('Name', name);
  await fillField('Temperature min', '2');
  await fillField('Temperature max', '8');
  await pressButton('Save');
}

test('check 3: an unconfigured tag appears as new within 10 s, and a tap opens Setup', async () => {
  const { serverUrl, driver } = await createScenario();
  const tags = [];
  await renderApp({ serverUrl, session: driver, tags, isInstantLink: false });
  await screen.findByText('No tags in range – move within 30 m.');

  tags.push(createFakeTag());
  await screen.findByText('New', {}, { timeout: 10_000 });
  await pressText('New');

  expect(await screen.findByLabelText('Name')).toBeVisible();
});

test('check 4: saving with an empty name shows an inline error and writes nothing', async () => {
  const scenario = await createScenario();
  const { fakeTag } = await openSetup(scenario);

  await saveSetup('');

  expect(await screen.findByText('Enter a name')).toBeVisible();
  expect(fakeTag.state.configuration).toBeNull();
  expect((await scenario.driver.get('/tags')).items).toEqual([]);
});

test('writes custom thresholds to the tag, registers it and opens Tag Detail', async () => {
  const scenario = await createScenario();
  const { phone, fakeTag } = await openSetup(scenario);

  await saveSetup('Vaccines pallet 7');
  await screen.findByText('No readings yet – read out the tag.');
  await phone.waitForUploads();

  expect(fakeTag.state.configuration).toMatchObject(buildConfiguration());
  expect((await scenario.driver.get('/tags')).items).toMatchObject([
    { name: 'Vaccines pallet 7', firmware: '2.4.1', ...buildConfiguration() },
  ]);
});

test("writes a template's configuration to the tag", async () => {
  const scenario = await createScenario();
  const configuration = {
    thresholds: { tempC: { enabled: true, max: -18 } },
    loggingIntervalS: 600,
  };
  await scenario.server.createTemplate(scenario.orgId, {
    name: 'Frozen',
    ...configuration,
  });
  const { fakeTag } = await openSetup(scenario);

  await fillField('Name', 'Peas');
  await pressText('Frozen');
  await pressButton('Save');
  await screen.findByText('Read out');

  expect(fakeTag.state.configuration).toMatchObject(configuration);
});

test('refuses a name that differs from another only in case', async () => {
  const scenario = await createScenario();
  await scenario.registerTag('Vaccines pallet 7');
  const { fakeTag } = await openSetup(scenario);

  await saveSetup(' VACCINES Pallet 7');

  expect(
    await screen.findByText('Another tag already has this name'),
  ).toBeVisible();
  expect(fakeTag.state.configuration).toBeNull();
});

test("writes nothing to another organisation's tag", async () => {
  const otherOrganisation = await createScenario();
  const { fakeTag } = await otherOrganisation.registerTag('Cheese', {
    configuration: buildConfiguration({ loggingIntervalS: 60 }),
  });
  await openSetup(await createScenario(), fakeTag);

  await saveSetup('Vaccines pallet 7');

  expect(
    await screen.findByText('This tag belongs to another organisation.'),
  ).toBeVisible();
  expect(fakeTag.state.configuration.loggingIntervalS).toBe(60);
});

test("stores a reused tag's earlier events without thresholds", async () => {
  const scenario = await createScenario();
  const fakeTag = createFakeTag({ configuration: buildConfiguration() });
  fakeTag.logEvent({ sensor: 'tempC', value: 30 });
  const { phone } = await openSetup(scenario, fakeTag);

  await saveSetup('Vaccines pallet 7');
  await screen.findByText('Temperature 30 °C');
  await phone.waitForUploads();

  expect((await scenario.driver.get('/alerts')).items).toEqual([]);
});

test("labels a reused tag's earlier events on the timeline", async () => {
  const fakeTag = createFakeTag({ configuration: buildConfiguration() });
  fakeTag.logEvent({ sensor: 'tempC', value: 30 });
  await openSetup(await createScenario(), fakeTag);

  await saveSetup('Vaccines pallet 7');

  expect(await screen.findByText(/from before set-up/)).toBeVisible();
});

test('preselects the template of the last set-up', async () => {
  const { server, serverUrl, orgId, driver } = await createScenario();
  await server.createTemplate(orgId, {
    name: 'Chilled',
    ...buildConfiguration(),
  });
  const tags = [createFakeTag(), createFakeTag()];
  const phone = await renderApp({ serverUrl, session: driver, tags });
  await pressText(tags[0].state.deviceId);
  await fillField('Name', 'Pallet 1');
  await pressText('Chilled');
  await pressButton('Save');
  await screen.findByText('Read out');
  await phone.restart();

  await pressText(tags[1].state.deviceId);

  expect(await screen.findByRole('radio', { name: /Chilled/ })).toBeChecked();
});

test('sets up a reused tag whose log has a corrupt record', async () => {
  const fakeTag = createFakeTag({
    configuration: buildConfiguration({ loggingIntervalS: 60 }),
  });
  fakeTag.logEvent({ sensor: 'tempC', value: null });
  await openSetup(await createScenario(), fakeTag);

  await saveSetup('Vaccines pallet 7');
  await screen.findByText('Read out');

  expect(fakeTag.state.configuration.loggingIntervalS).toBe(300);
});
