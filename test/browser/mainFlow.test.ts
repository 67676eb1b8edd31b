import { expect, onTestFinished, test } from 'vitest';

import {
  addTag,
  logEvent,
  signIn,
  startBrowserEnvironment,
} from '../support/browser';

const TEST_TIMEOUT_MS = 180_000;

async function setUpTag({ app }, deviceId, { name, min, max }) {
  await app.getByText(deviceId).click();
  await app.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.getByRole('textbox', { name: 'Temperature min' }).fill(min);
  await app.getByRole('textbox', { name: 'Temperature max' }).fill(max);
  await app.getByRole('button', { name: 'Save' }).click();
  await app.getByRole('button', { name: 'Read out' }).waitFor();
}

test(
  'notifies the manager of a violation that the driver reads out',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const environment = await startBrowserEnvironment();
    onTestFinished(() => environment.close());
    const driver = await environment.openPhone();
    await signIn(driver, 'driver@haulfinch.example');
    const manager = await environment.openPhone();
    await signIn(manager, 'manager@haulfinch.example');

    const deviceId = await addTag(driver);
    await setUpTag(driver, deviceId, {
      name: 'Plasma box 2',
      min: '2',
      max: '8',
    });
    await logEvent(driver, deviceId, { sensor: 'tempC', value: 9.2 });
    await driver.app.getByRole('button', { name: 'Read out' }).click();

    await driver.app.getByText('1 new reading').waitFor();
    await driver.app
      .getByText('Violation', { exact: true })
      .filter({ visible: true })
      .first()
      .waitFor();
    expect(
      await manager.notifications.getByText(/^Plasma box 2/).innerText(),
    ).toBe('Plasma box 2 — Temperature 9.2 °C, above 8 °C');
    expect([...driver.errorMessages, ...manager.errorMessages]).toEqual([]);
  },
);
