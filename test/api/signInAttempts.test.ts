import { afterAll, expect, test } from 'vitest';

import { computeHash } from '../../packages/server/src/features/auth/computeHash';
import { startTestServer } from '../support/server/startTestServer';
import { createJsonClient } from '../support/server/testServerClient';

const server = await startTestServer();
afterAll(server.stop);
const api = createJsonClient(server.serverUrl);

async function requestCode() {
  const { managerEmail: email } = await server.createOrganisation();
  await api.post('/auth/code', { email });
  return { email, code: await server.waitForSignInCode(email) };
}

/** Sends distinct wrong codes in parallel. Returns the responses' statuses. */
function sendWrongCodes({ email, code }, guessCount) {
  return Promise.all(
    Array.from({ length: guessCount }, (_, index) => {
      const guess = String((Number(code) + index + 1) % 1e6).padStart(6, '0');
      return api
        .post('/auth/verify', { email, code: guess })
        .catch(error => error.status);
    }),
  );
}

test('fifty parallel guesses at one code use up exactly five attempts', async () => {
  const credentials = await requestCode();

  const statuses = await sendWrongCodes(credentials, 50);

  const storedCodes = await server.database
    .selectFrom('signInCodes')
    .select('attemptCount')
    .where('emailHash', '=', computeHash(credentials.email))
    .execute();
  expect(statuses).toEqual(Array(50).fill(401));
  expect(storedCodes).toEqual([{ attemptCount: 5 }]);
});

// With exactly five, a lost update of the count would leave an attempt.
test.each([5, 50])(
  'refuses the correct code after %i parallel guesses',
  async guessCount => {
    const { email, code } = await requestCode();
    await sendWrongCodes({ email, code }, guessCount);

    const response = api.post('/auth/verify', { email, code });

    await expect(response).rejects.toMatchObject({ status: 401 });
  },
);

test('accepts the correct code after 4 parallel guesses', async () => {
  const { email, code } = await requestCode();
  await sendWrongCodes({ email, code }, 4);

  const session = await api.post('/auth/verify', { email, code });

  expect(session).toMatchObject({ user: { email } });
});
