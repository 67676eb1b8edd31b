import { expect, test } from 'vitest';

import {
  configurationFormSchema,
  DEFAULT_CONFIGURATION,
  toConfigurationFormValues,
} from './configurationForm';

function parseForm(thresholds, loggingIntervalS = '300') {
  return configurationFormSchema.safeParse({
    thresholds: {
      ...toConfigurationFormValues(DEFAULT_CONFIGURATION).thresholds,
      tempC: { enabled: true, min: '2', max: '8' },
      ...thresholds,
    },
    loggingIntervalS,
  });
}

function getErrors({ error }) {
  return error.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );
}

test('parses a minus sign and a decimal comma', () => {
  const { data } = parseForm({
    tempC: { enabled: true, min: '−25', max: ' 2,5' },
  });

  expect(data.thresholds.tempC).toEqual({ enabled: true, min: -25, max: 2.5 });
});

test('ignores the text of a disabled sensor', () => {
  const { data } = parseForm({
    shockG: { enabled: false, min: 'x', max: '99' },
  });

  expect(data.thresholds.shockG).toEqual({ enabled: false });
});

test.each([
  [{ min: '8', max: '2' }, 'thresholds.tempC.min: min must be below max'],
  [{ min: '', max: '' }, 'thresholds.tempC.min: enter a min, a max or both'],
  [
    { min: '', max: '86' },
    'thresholds.tempC.max: must be between −40 and 85 °C',
  ],
  [
    { min: '', max: 'x' },
    'thresholds.tempC.max: enter a number, like 8 or 2.5',
  ],
])('reports one error for tempC %j', (fields, expectedError) => {
  const result = parseForm({ tempC: { enabled: true, ...fields } });

  expect(getErrors(result)).toEqual([expectedError]);
});

test.each(['', '9', '3601'])('rejects the logging interval %j', text => {
  expect(getErrors(parseForm({}, text))).toEqual([
    'loggingIntervalS: must be between 10 and 3600 seconds',
  ]);
});
