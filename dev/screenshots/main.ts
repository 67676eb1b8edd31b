import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import {
  type Phone,
  signIn,
  startBrowserEnvironment,
} from '../../test/support/browser';
import { MANAGER_EMAIL } from '../demo/demoAccounts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../docs/images');
/** Lets press feedback, layout and transitions finish. */
const SETTLE_DELAY_MS = 1500;

async function captureScreen(phone: Phone, fileName: string): Promise<void> {
  const dismissButtons = phone.notifications.getByRole('button', {
    name: /dismiss/i,
  });
  while ((await dismissButtons.count()) > 0) {
    await dismissButtons.first().click();
  }
  // A click can scroll the control panel into view.
  await phone.page.evaluate(() => window.scrollTo(0, 0));
  await phone.page.waitForTimeout(SETTLE_DELAY_MS);
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  const image = await phone.page.screenshot({ animations: 'disabled' });
  await sharp(image).png({ palette: true }).toFile(filePath);
  console.log(path.relative(process.cwd(), filePath));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const environment = await startBrowserEnvironment();
try {
  const phone = await environment.openPhone();
  const { app, page } = phone;
  const tagRow = app.getByRole('button', { name: /Vaccines pallet 7/ });

  await signIn(phone, MANAGER_EMAIL);
  await app.getByRole('button', { name: 'Got it' }).click();
  await tagRow.waitFor();
  await captureScreen(phone, 'nearby.png');

  await tagRow.click();
  await app.getByText('Location', { exact: true }).first().waitFor();
  await captureScreen(phone, 'tag-detail.png');

  await app.getByRole('button', { name: 'Configure' }).click();
  await app.getByRole('radio', { name: /Custom limits/ }).click();
  await captureScreen(phone, 'configure.png');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await app.getByRole('tab', { name: 'Alerts' }).click();
  await tagRow.click();
  await app.getByRole('button', { name: 'Acknowledge' }).waitFor();
  await captureScreen(phone, 'event-detail-dark.png');
} finally {
  await environment.close();
}
