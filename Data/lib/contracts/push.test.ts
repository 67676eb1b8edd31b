import { expect, it } from 'vitest';

import {
  pushClientMessageSchema,
  pushServerMessageSchema,
  pushTokenSchema,
} from './push';

const ID = '00000000-0000-7000-8000-00000000000a';

it('accepts a UUID as a push token', () => {
  expect(pushTokenSchema.parse(ID)).toBe(ID);
});

it.each([
  ['15 characters', 'a'.repeat(15)],
  ['129 characters', 'a'.repeat(129)],
  ['NUL', `${ID}\0`],
])('rejects a push token with %s', (_title, pushToken) => {
  expect(pushTokenSchema.safeParse(pushToken).success).toBe(false);
});

it('rejects a registration without a session token', () => {
  const result = pushClientMessageSchema.safeParse({
    type: 'register',
    pushToken: ID,
  });

  expect(result.error.issues).toMatchObject([{ path: ['sessionToken'] }]);
});

it.each([
  [500, true],
  [501, false],
])(
  'parses a receipt of %i deliveries with success %s',
  (deliveryCount, expected) => {
    const receipt = {
      type: 'receipt',
      deliveryIds: Array(deliveryCount).fill(ID),
    };

    expect(pushClientMessageSchema.safeParse(receipt).success).toBe(expected);
  },
);

it('rejects a server message of an unknown type', () => {
  expect(pushServerMessageSchema.safeParse({ type: 'unknown' }).success).toBe(
    false,
  );
});
