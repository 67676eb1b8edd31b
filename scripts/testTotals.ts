import { z } from 'zod';

/** The part of Jest's JSON report that Vitest writes too. */
export const testReportSchema = z.object({
  testResults: z.array(
    z.object({
      status: z.string(),
      assertionResults: z.array(z.object({ status: z.string() })),
    }),
  ),
});
export type TestReport = z.infer<typeof testReportSchema>;

export interface TestTotals {
  passedCount: number;
  failedCount: number;
}

/** A suite or a runner that fails outside of any test counts as one failure. */
export function countTests(
  report: TestReport,
  exitCode: number | null,
): TestTotals {
  let passedCount = 0;
  let failedCount = 0;
  for (const suite of report.testResults) {
    const statuses = suite.assertionResults.map(({ status }) => status);
    passedCount += statuses.filter(status => status === 'passed').length;
    failedCount += statuses.filter(status => status === 'failed').length;
    if (suite.status === 'failed' && !statuses.includes('failed')) {
      failedCount += 1;
    }
  }
  if (exitCode !== 0 && failedCount === 0) failedCount = 1;
  return { passedCount, failedCount };
}
