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

test('reads TRUSTED_PROXIES as a comma-separated list', () => {
  const config = readServerConfig({
    ...ENVIRONMENT,
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });

  expect(config.trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['SMTP_URL', 'https://mail.example'],
  ['MAIL_FROM', 'Haulfinch'],
  ['PHOTO_DIRECTORY', undefined],
  ['PORT', 'eighty'],
  ['PORT', ''],
  ['HOST', 'http://localhost'],
  ['LOG_LEVEL', 'verbose'],
  ['TRUSTED_PROXIES', 'proxy.example'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
])('names %s when it is %s', (name, value) => {
  expect(() => readServerConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    name,
  );
});
