import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createScenario } from '../support/app/createScenario';
import { openTagDetail } from '../support/app/openTagDetail';
import { fillField, pressButton, pressText } from '../support/app/userActions';

async function openConfigure() {
  const scenario = await createScenario();
  const context = await openTagDetail(scenario);
  await pressButton('Configure');
  await screen.findByText('Current settings');
  return { ...scenario, ...context };
}

async function saveMaxTemperature(text) {
  await fillField('Temperature max', text);
  await pressButton('Save');
}

async function typeText(label, text) {
  await userEvent.clear(screen.getByLabelText(label));
  await userEvent.type(screen.getByLabelText(label), text);
}

test('check 5: min 8 and max 2 shows "min must be below max" and disables save', async () => {
  await openConfigure();

  await fillField('Temperature min', '8');
  await fillField('Temperature max', '2');

  expect(await screen.findByText('min must be below max')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('writes -25 and 2,5, typed one character at a time, as numbers', async () => {
  const { fakeTag } = await openConfigure();

  await typeText('Temperature min', '-25');
  await typeText('Temperature max', '2,5');
  await pressButton('Save');
  await screen.findByText('Saved on the tag');

  expect(fakeTag.state.configuration.thresholds.tempC).toEqual({
    enabled: true,
    min: -25,
    max: 2.5,
  });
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
  const { fakeTag } = await openTagDetail(scenario);
  await pressButton('Configure');

  await pressText('Use a template');
  await pressText('Frozen');
  await pressButton('Save');
  await screen.findByText('Saved on the tag');

  expect(fakeTag.state.configuration).toMatchObject(configuration);
});

test("shows a slider's value in its text field", async () => {
  await openConfigure();

  fireEvent(
    screen.getByTestId('thresholds.tempC.max.slider', { hidden: true }),
    'valueChange',
    12,
  );

  expect(await screen.findByDisplayValue('12')).toHaveAccessibleName(
    'Temperature max',
  );
});

test('records on the timeline who changed what', async () => {
  const { driver } = await openConfigure();

  await saveMaxTemperature('4');
  await pressButton('Done');

  expect(
    await screen.findByText('Temperature: 2 to 8 °C → 2 to 4 °C'),
  ).toBeVisible();
  expect(screen.getByText(driver.user.email, { exact: false })).toBeVisible();
});

test('evaluates unread events against the old thresholds', async () => {
  const { phone, logTemperatures, getStoredEvents } = await openConfigure();
  logTemperatures([9.2]);

  await saveMaxTemperature('20');
  await screen.findByText('1 new reading, 1 outside the limits');
  await phone.waitForUploads();

  expect(await getStoredEvents()).toMatchObject([
    { thresholdMax: 8, isViolation: true },
  ]);
});

test('keeps the old configuration displayed, and the edits, when the tag is lost', async () => {
  const { phone } = await openConfigure();
  phone.services.bleCentral.connectToDevice = () =>
    Promise.reject(new Error('out of range'));

  await saveMaxTemperature('4');

  expect(await screen.findByText('Tag lost, move closer')).toBeVisible();
  expect(screen.getByText('Temperature 2 to 8 °C')).toBeVisible();
  expect(screen.getByLabelText('Temperature max')).toHaveDisplayValue('4');
});

test('writes after an incomplete read-out only once the user confirms', async () => {
  const { fakeTag, logTemperatures } = await openConfigure();
  const getMaxTemperature = () =>
    fakeTag.state.configuration.thresholds.tempC.max;
  logTemperatures([null]);
  await saveMaxTemperature('4');
  await pressButton('Skip reading');
  const maxBeforeConfirming = getMaxTemperature();

  await pressButton('Save anyway');
  await screen.findByText('Saved on the tag');

  expect([maxBeforeConfirming, getMaxTemperature()]).toEqual([8, 4]);
});
