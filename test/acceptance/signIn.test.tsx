import { screen } from '@testing-library/react-native';

import { createScenario } from '../support/app/createScenario';
import { renderApp } from '../support/app/renderApp';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
} from '../support/app/userActions';

const EMPTY_NEARBY_TEXT = 'No tags in range – move within 30 m.';

async function requestCode(email) {
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

test('check 1: the correct code opens Nearby, and the session survives a restart', async () => {
  const { server, serverUrl, driver } = await createScenario();
  const phone = await renderApp({ serverUrl });

  await requestCode(driver.user.email);
  await fillField('Code', await server.waitForSignInCode(driver.user.email));
  await pressButton('Continue');
  await screen.findByText(EMPTY_NEARBY_TEXT);
  await phone.restart();

  expect(await screen.findByText(EMPTY_NEARBY_TEXT)).toBeVisible();
});

test('shows an error for a wrong code', async () => {
  const { server, serverUrl, driver } = await createScenario();
  await renderApp({ serverUrl });
  await requestCode(driver.user.email);
  const code = await server.waitForSignInCode(driver.user.email);

  await fillField('Code', code === '111111' ? '222222' : '111111');

  expect(await screen.findByText(/code is wrong/)).toBeVisible();
});

test('shows a notice when the phone is offline', async () => {
  const { serverUrl, driver } = await createScenario();
  const phone = await renderApp({ serverUrl });
  phone.services.network.setAirplaneMode(true);

  await requestCode(driver.user.email);

  expect(await screen.findByText(/You're offline/)).toBeVisible();
});

test('returns to Sign-in when the server rejects the session', async () => {
  const { serverUrl, driver } = await createScenario();
  await driver.post('/auth/sign-out');

  await renderApp({ serverUrl, session: driver });

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
});

test('stays signed out after a sign-out and a restart', async () => {
  const { serverUrl, driver } = await createScenario();
  const phone = await renderApp({ serverUrl, session: driver });
  await openTab('Settings');

  await pressText('Sign out');
  await screen.findByLabelText('E-mail address');
  // Offline, so that a 401 cannot end a session that is still in the keystore.
  await phone.restart({
    prepareServices: ({ network }) => network.setAirplaneMode(true),
  });

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
});

test('accepts a pasted code with spaces', async () => {
  const { server, serverUrl, driver } = await createScenario();
  await renderApp({ serverUrl });
  await requestCode(` ${driver.user.email.toUpperCase()} `);
  const code = await server.waitForSignInCode(driver.user.email);

  await fillField('Code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(await screen.findByText('Allow access')).toBeVisible();
});

test('sends a new code once the countdown has ended', async () => {
  const { server, serverUrl, driver } = await createScenario();
  await renderApp({ serverUrl });
  await requestCode(driver.user.email);
  await server.waitForSignInCode(driver.user.email);
  await screen.findByRole('button', {
    name: /^Send a new code in \d+ s$/,
    disabled: true,
  });
  const getRealNowMs = Date.now;
  const nowSpy = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getRealNowMs() + 30_000);

  await pressButton('Send a new code');

  expect(await server.waitForSignInCode(driver.user.email)).toMatch(/^\d{6}$/);
  nowSpy.mockRestore();
});

test('signs in at a typed server address, and remembers it', async () => {
  const { serverUrl, driver } = await createScenario();
  const phone = await renderApp({ serverUrl: 'https://unused.example' });
  await pressText('Server');

  await fillField("Your company's server", `${serverUrl}/`);
  await requestCode(driver.user.email);
  await screen.findByText('Check your inbox');
  await phone.restart();

  expect(await screen.findByText(serverUrl)).toBeVisible();
});
