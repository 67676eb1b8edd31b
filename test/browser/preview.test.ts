import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';

import { addTag, signIn, startBrowserEnvironment } from '../support/browser';

const TEST_TIMEOUT_MS = 120_000;

let environment;

beforeAll(async () => {
  environment = await startBrowserEnvironment();
});

afterAll(() => environment?.close());

async function openPhone() {
  const phone = await environment.openPhone();
  onTestFinished(() => phone.page.close());
  return phone;
}

describe('preview', { timeout: TEST_TIMEOUT_MS }, () => {
  test('keeps a phone signed in across a reload', async () => {
    const phone = await openPhone();
    await signIn(phone, 'driver@haulfinch.example');

    await phone.page.reload();

    expect(await phone.app.getByRole('heading').first().innerText()).toBe(
      'Nearby',
    );
  });

  test('shows one phone the tag that another phone added', async () => {
    const firstPhone = await openPhone();
    const secondPhone = await openPhone();
    await signIn(secondPhone, 'driver@haulfinch.example');

    const deviceId = await addTag(firstPhone);

    const row = secondPhone.app.getByRole('button', { name: deviceId });
    expect(await row.innerText()).toContain('New');
  });
});
