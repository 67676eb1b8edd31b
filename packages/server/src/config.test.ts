import { expect, test } from 'vitest';

import { readServerConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.example/haulfinch',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Haulfinch <alerts@haulfinch.example>',
  PHOTO_DIRECTORY: '/var/lib/haulfinch/photos',
};

test('listens on loopback by default', () => {
  expect(readServerConfig(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
  });
});

test.each([
  ['DATABASE_URL', undefined],
  ['SMTP_URL', 'https://mail.example'],
  ['MAIL_FROM', 'Haulfinch'],
  ['PHOTO_DIRECTORY', undefined],
  ['PORT', 'eighty'],
])('names %s when it is %s', (name, value) => {
  expect(() => readServerConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    name,
  );
});
