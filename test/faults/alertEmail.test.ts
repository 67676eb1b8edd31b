import { afterAll, afterEach, expect, test } from 'vitest';

import { CleanupStack } from '../../dev/server/CleanupStack';
import { stopPhones } from '../support/app/startPhone';
import { createAlertScenario } from '../support/faults/createAlertScenario';
import { startCluster } from '../support/faults/startCluster';
import { TcpProxy } from '../support/faults/TcpProxy';
import { waitUntil } from '../support/waitUntil';

const RETRY_DELAY_S = 30;
const COOLDOWN_S = 300;

const cleanup = new CleanupStack();
afterEach(stopPhones);
afterAll(() => cleanup.dispose());

async function getEmailJobs({ pool }) {
  const { rows } = await pool.query(`
    SELECT id, extract(epoch FROM run_at - now())::float8 AS "delayS"
    FROM graphile_worker.jobs WHERE task_identifier = 'sendAlertEmail'`);
  return rows;
}

/** Waits until every e-mail job is scheduled within `maxDelayS`, and makes it due. */
async function skipEmailJobDelays(database, maxDelayS) {
  const jobIds = await waitUntil(async () => {
    const jobs = await getEmailJobs(database);
    return (
      jobs.every(({ delayS }) => delayS > 0 && delayS <= maxDelayS) &&
      jobs.map(({ id }) => id)
    );
  });
  await database.pool.query(
    'SELECT graphile_worker.reschedule_jobs($1, run_at := now())',
    [jobIds],
  );
}

test('sends each manager one e-mail when SMTP is down and then up', async () => {
  const { database, inbox, startServer } = await startCluster(cleanup);
  const smtpProxy = await TcpProxy.start(inbox.url);
  cleanup.defer(() => smtpProxy.close());
  const server = await startServer({ smtpUrl: smtpProxy.url });
  const { managers, ...scenario } = await createAlertScenario({
    database,
    uploadServerUrl: server.url,
    socketServerUrl: server.url,
  });
  smtpProxy.isRefusing = true;
  await scenario.uploadViolations('Vaccines');
  await waitUntil(() => smtpProxy.refusedCount >= 2);

  smtpProxy.isRefusing = false;
  await skipEmailJobDelays(database, RETRY_DELAY_S);
  await waitUntil(() => inbox.getMessages().length >= 2);
  // A duplicate would be sent as a digest, when the cooldown ends.
  await skipEmailJobDelays(database, COOLDOWN_S);
  await waitUntil(async () => (await getEmailJobs(database)).length === 0);

  const messages = inbox.getMessages();
  expect(messages).toHaveLength(2);
  for (const { user } of managers) {
    expect(messages.filter(({ to }) => to === user.email)).toMatchObject([
      { text: expect.stringContaining('Temperature 9.2 °C, above 8 °C') },
    ]);
  }
});
