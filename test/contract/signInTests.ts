import { expect, test } from 'vitest';

import { currentUserSchema } from '@haulfinch/data';

export function defineSignInTests() {
  test('a code opens a session of its user', async ({ driver, tag }) => {
    expect(currentUserSchema.parse(await driver.get('/me'))).toMatchObject({
      id: driver.user.id,
      role: 'driver',
      organisation: { id: tag.orgId },
    });
  });

  test('answers 204 for an unknown address', async ({ signedOut }) => {
    expect(
      await signedOut.post('/auth/code', { email: 'nobody@test.example' }),
    ).toBeNull();
  });

  test('refuses a used code', async ({ signedOut, driver: { user, code } }) => {
    await expect(
      signedOut.post('/auth/verify', { email: user.email, code }),
    ).rejects.toMatchObject({ status: 401, body: { code: 'invalidCode' } });
  });

  test('refuses a request without a session', async ({ signedOut }) => {
    await expect(signedOut.get('/tags')).rejects.toMatchObject({
      status: 401,
      body: { code: 'unauthenticated' },
    });
  });
}
