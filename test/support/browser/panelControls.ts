import { CONTROL_PROXY_PATH } from '../../../dev/server/addresses';
import type { LogEventBody } from '../../../dev/server/controlContract';
import type { Phone } from './openPhone';

/** Adds an unconfigured tag, which the panel selects, and returns its deviceId. */
export async function addTag({ page, panel }: Phone): Promise<string> {
  const responsePromise = page.waitForResponse(`**${CONTROL_PROXY_PATH}/tags`);
  await panel.getByRole('button', { name: 'Add tags' }).click();
  const [{ deviceId }] = await (await responsePromise).json();
  await panel.getByLabel('Selected tag').selectOption(deviceId);
  return deviceId;
}

export async function logEvent(
  { panel }: Phone,
  deviceId: string,
  { sensor, value, ageMinutes = 0 }: LogEventBody,
): Promise<void> {
  await panel.getByLabel('Selected tag').selectOption(deviceId);
  const previousStatus = await panel.getByRole('status').innerText();
  await panel.getByLabel('Sensor').selectOption(sensor);
  await panel.getByLabel('Value').fill(String(value));
  await panel.getByLabel('Age (min)').fill(String(ageMinutes));
  await panel.getByRole('button', { name: 'Log reading' }).click();
  await panel
    .getByText(previousStatus, { exact: true })
    .waitFor({ state: 'detached' });
}
