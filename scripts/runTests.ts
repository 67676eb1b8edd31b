import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertTestPrerequisites } from './testPrerequisites';
import {
  countTests,
  type TestReport,
  testReportSchema,
  type TestTotals,
} from './testTotals';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const VITEST_ARGUMENTS = [
  'node_modules/vitest/vitest.mjs',
  'run',
  '--reporter=default',
  '--reporter=json',
];
const JEST_ARGUMENTS = ['node_modules/jest/bin/jest.js', '--json'];

function readReport(reportPath: string): TestReport {
  // A runner that crashes writes no report; its exit code marks the failure.
  if (!existsSync(reportPath)) return { testResults: [] };
  return testReportSchema.parse(JSON.parse(readFileSync(reportPath, 'utf8')));
}

function runTests(runnerArguments: string[]): TestTotals {
  const reportDirectory = mkdtempSync(path.join(tmpdir(), 'haulfinch-tests-'));
  const reportPath = path.join(reportDirectory, 'report.json');
  try {
    const { status } = spawnSync(
      process.execPath,
      [...runnerArguments, `--outputFile=${reportPath}`],
      { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
    );
    return countTests(readReport(reportPath), status);
  } finally {
    rmSync(reportDirectory, { recursive: true });
  }
}

try {
  await assertTestPrerequisites();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

const vitestTotals = runTests(VITEST_ARGUMENTS);
const jestTotals = runTests(JEST_ARGUMENTS);
const passedCount = vitestTotals.passedCount + jestTotals.passedCount;
const failedCount = vitestTotals.failedCount + jestTotals.failedCount;

console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
