import { expect, test } from 'vitest';

import { FakeCrashReports } from '../../../dev/fakes/FakeCrashReports';
import { createLogger } from './createLogger';

function createTestLogger() {
  const crashReports = new FakeCrashReports();
  return { crashReports, logger: createLogger(crashReports) };
}

test('scrubs a message before it is stored', () => {
  const { logger } = createTestLogger();

  logger.warn('No user driver@example.com');

  expect(logger.getLines()).toEqual([
    expect.stringMatching(/No user \[email\]$/),
  ]);
});

test('reports a repeated error once', () => {
  const { logger, crashReports } = createTestLogger();

  logger.error('Write failed');
  logger.error('Write failed');

  expect(crashReports.messages).toEqual(['Error: Write failed']);
});

test('reports the cause in place of the message', () => {
  const { logger, crashReports } = createTestLogger();

  logger.error('Listener failed', new TypeError('tag is null'));

  expect(crashReports.messages).toEqual(['TypeError: tag is null']);
});

test('reports at most 20 errors', () => {
  const { logger, crashReports } = createTestLogger();

  for (let index = 0; index < 50; index++) logger.error(`Row ${index} failed`);

  expect(crashReports.messages).toHaveLength(20);
});
