import { expect, it } from 'vitest';

import { signInCodeSchema, verifyCodeBodySchema } from './auth';

it.each(['012345', ' 012 345\n', '012\u00a0345'])(
  'parses the code %j as 012345',
  code => {
    expect(signInCodeSchema.parse(code)).toBe('012345');
  },
);

it.each(['', '12345', '1234567', '12345a'])('rejects the code %j', code => {
  expect(signInCodeSchema.safeParse(code).error.issues).toMatchObject([
    { message: 'Enter the 6-digit code from the e-mail' },
  ]);
});

it('normalises the e-mail address of a verification', () => {
  const body = { email: ' Driver@Example.com', code: '012345' };

  expect(verifyCodeBodySchema.parse(body).email).toBe('driver@example.com');
});
