import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions } from 'graphile-worker';

import { SECOND_MS } from '@haulfinch/data';

import { createDatabase } from '../database/createDatabase';
import { sendAlertEmail } from '../features/alert-emails/sendAlertEmail';
import { markAlertsFailed } from '../features/alerts/alertStatus';
import { sendReminder } from '../features/alerts/reminders';
import type { Mailer } from '../mail/Mailer';
import { payloadSchemas } from './types';

const CONCURRENT_JOB_COUNT = 3;
const POLL_INTERVAL_MS = SECOND_MS;

/** Runs due jobs until the returned function is called. */
export async function startJobRunner(
  databaseUrl: string,
  mailer: Mailer,
  logger: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  // A pool of its own: a job holds a connection while it waits for SMTP.
  const database = createDatabase(databaseUrl);
  const options: RunnerOptions = {
    pgPool: database.pool,
    concurrency: CONCURRENT_JOB_COUNT,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: new Logger(() => (level, message) => {
      if (['error', 'warning'].includes(level)) logger.warn(message);
    }),
  };
  const timerRunner = await run({
    ...options,
    taskList: {
      markAlertsFailed(payload) {
        const { orgId, alertIds } =
          payloadSchemas.markAlertsFailed.parse(payload);
        return markAlertsFailed(database, orgId, alertIds);
      },
      sendReminder: payload =>
        sendReminder(database, payloadSchemas.sendReminder.parse(payload)),
    },
  });
  // Workers of its own, so that a slow SMTP server delays no reminder.
  const emailRunner = await run({
    ...options,
    taskList: {
      sendAlertEmail: payload =>
        sendAlertEmail(
          { database, mailer, logger },
          payloadSchemas.sendAlertEmail.parse(payload),
        ),
    },
  });
  return async () => {
    // A second call would reject in both the runner and the pool.
    if (database.pool.ending) return;
    await Promise.all([timerRunner.stop(), emailRunner.stop()]);
    await database.pool.end();
  };
}
