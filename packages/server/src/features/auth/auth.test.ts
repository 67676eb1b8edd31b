import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@haulfinch/data';

import { signInAsNewManager } from '../../../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../../../test/support/server/startTestServer';
import { createJsonClient } from '../../../../../test/support/server/testServerClient';
import { startServer } from '../../startServer';

const server = await startTestServer();
afterAll(server.stop);

const api = createJsonClient(server.serverUrl);

async function requestCode() {
  const { managerEmail: email } = await server.createOrganisation();
  await api.post('/auth/code', { email });
  const code = await server.waitForSignInCode(email);
  return { email, code };
}

function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

async function startSecondServer(overrides) {
  const secondServer = await startServer({ ...server.config, ...overrides });
  onTestFinished(secondServer.close);
  return createJsonClient(secondServer.url);
}

test('signs in with the e-mailed code', async () => {
  const { driverEmail } = await server.createOrganisation();

  const driver = await server.signIn(driverEmail);

  expect(await driver.get('/me')).toMatchObject({
    email: driverEmail,
    role: 'driver',
    organisation: { name: 'Test Haulage' },
  });
});

test('puts the code in the subject', async () => {
  const { email, code } = await requestCode();

  const mail = server.inbox.getMessages().find(({ to }) => to === email);

  expect(mail.subject).toBe(`${code} is your Haulfinch sign-in code`);
});

test('ignores letter case in the address and spaces in the code', async () => {
  const { email, code } = await requestCode();

  const { user } = await api.post('/auth/verify', {
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });

  expect(user.email).toBe(email);
});

test('answers a wrong code with 401', async () => {
  const { email, code } = await requestCode();
  const wrongCode = code === '000000' ? '000001' : '000000';

  const response = api.post('/auth/verify', { email, code: wrongCode });

  await expect(response).rejects.toMatchObject({
    status: 401,
    body: { code: 'invalidCode' },
  });
});

test('accepts a code once, also from parallel requests', async () => {
  const body = await requestCode();

  const results = await Promise.allSettled([
    api.post('/auth/verify', body),
    api.post('/auth/verify', body),
  ]);

  expect(results.map(result => result.status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('refuses a code after 10 min', async () => {
  const body = await requestCode();

  advanceClock(10 * MINUTE_MS);

  await expect(api.post('/auth/verify', body)).rejects.toMatchObject({
    status: 401,
  });
});

test('answers a request for an unknown address like any other', async () => {
  expect(
    await api.post('/auth/code', { email: 'unknown@test.example' }),
  ).toBeNull();
});

test('answers a request for a code while SMTP is down', async () => {
  const offlineServer = await startTestServer({ logLevel: 'silent' });
  onTestFinished(offlineServer.stop);
  const { managerEmail: email } = await offlineServer.createOrganisation();
  await offlineServer.inbox.close();

  const body = await createJsonClient(offlineServer.serverUrl).post(
    '/auth/code',
    { email },
  );

  expect(body).toBeNull();
});

test('refuses the sixth code in an hour, counted across processes', async () => {
  const defaultApi = await startSecondServer({ signInLimits: undefined });
  const body = { email: 'hourly@test.example' };
  for (const client of [api, api, api, api, defaultApi])
    await client.post('/auth/code', body);

  await expect(defaultApi.post('/auth/code', body)).rejects.toMatchObject({
    status: 429,
    body: { message: 'Too many codes were requested. Try again in 1 h.' },
  });
});

test.each(['codesPerDay', 'codesPerClientPerHour'])(
  'enforces %s',
  async limitName => {
    const limitedApi = await startSecondServer({
      signInLimits: { ...server.config.signInLimits, [limitName]: 1 },
    });
    const { email } = await requestCode();

    await expect(
      limitedApi.post('/auth/code', { email }),
    ).rejects.toMatchObject({ status: 429 });
  },
);

test('states the daily wait when the hourly limit is also reached', async () => {
  const limitedApi = await startSecondServer({
    signInLimits: {
      ...server.config.signInLimits,
      codesPerHour: 1,
      codesPerDay: 1,
    },
  });
  const { email } = await requestCode();

  await expect(limitedApi.post('/auth/code', { email })).rejects.toMatchObject({
    body: { message: 'Too many codes were requested. Try again in 1 d.' },
  });
});

test.for([
  { trustedProxies: ['127.0.0.1'], status: 204, retryAfter: null },
  { trustedProxies: [], status: 429, retryAfter: '3600' },
])(
  'answers $status to a new forwarded client with trustedProxies $trustedProxies',
  async ({ trustedProxies, status, retryAfter }) => {
    const limitedServer = await startServer({
      ...server.config,
      trustedProxies,
      signInLimits: { ...server.config.signInLimits, codesPerClientPerHour: 1 },
    });
    onTestFinished(limitedServer.close);
    const { email } = await requestCode();

    const response = await fetch(`${limitedServer.url}/auth/code`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': '192.0.2.1',
      },
      body: JSON.stringify({ email }),
    });

    expect(response.status).toBe(status);
    expect(response.headers.get('retry-after')).toBe(retryAfter);
  },
);

test('sign-out ends the session', async () => {
  const manager = await signInAsNewManager(server);

  await manager.post('/auth/sign-out');

  await expect(manager.get('/me')).rejects.toMatchObject({ status: 401 });
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'sign-out accepts an empty body of type %s',
  async contentType => {
    const { token } = await signInAsNewManager(server);

    const response = await fetch(`${server.serverUrl}/auth/sign-out`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': contentType,
      },
    });

    expect(response.status).toBe(204);
  },
);

test('a session expires after 90 days unused', async () => {
  const manager = await signInAsNewManager(server);

  advanceClock(90 * DAY_MS);

  await expect(manager.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('using a session postpones its expiry', async () => {
  const manager = await signInAsNewManager(server);
  advanceClock(89 * DAY_MS);
  await manager.get('/me');

  advanceClock(89 * DAY_MS);

  expect(await manager.get('/me')).toMatchObject({ role: 'manager' });
});
