import { expect, test } from 'vitest';

import { countTests } from './testTotals';

function buildSuite(suiteStatus, testStatuses) {
  return {
    status: suiteStatus,
    assertionResults: testStatuses.map(status => ({ status })),
  };
}

test('sums the passed and failed tests of all suites', () => {
  const testResults = [
    buildSuite('passed', ['passed', 'passed', 'skipped']),
    buildSuite('failed', ['passed', 'failed']),
  ];

  expect(countTests({ testResults }, 1)).toEqual({
    passedCount: 3,
    failedCount: 1,
  });
});

test('counts each suite that failed to load as a failure', () => {
  const testResults = [buildSuite('failed', []), buildSuite('failed', [])];

  expect(countTests({ testResults }, 1).failedCount).toBe(2);
});

test.each([1, null])(
  'counts exit code %s without a failed test as a failure',
  exitCode => {
    const testResults = [buildSuite('passed', ['passed'])];

    expect(countTests({ testResults }, exitCode).failedCount).toBe(1);
  },
);
