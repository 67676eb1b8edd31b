import type { FastifyBaseLogger } from 'fastify';
import { Logger, type RunnerOptions } from 'graphile-worker';

import { SECOND_MS } from '@haulfinch/data';

import type { ServerConfig } from '../config';
import { createDatabase } from '../database/createDatabase';
import { sendAlertEmail } from '../features/alert-emails/sendAlertEmail';
import { markAlertsFailed } from '../features/alerts/alertStatus';
import { sendReminder } from '../features/alerts/reminders';
import { purgeExpiredData } from '../features/retention/purgeExpiredData';
import type { Mailer } from '../mail/Mailer';
import { superviseRunner } from './superviseRunner';
import { payloadSchemas } from './types';
import { unlockStaleJobs } from './unlockStaleJobs';

const CONCURRENT_JOB_COUNT = 3;
const POLL_INTERVAL_MS = SECOND_MS;

/** graphile-worker adds each job once, however many processes run. */
const CRONTAB = `
0 * * * * purgeExpiredData ?jobKey=purgeExpiredData
*/5 * * * * unlockStaleJobs ?jobKey=unlockStaleJobs
`;

/** Runs due jobs until the returned function is called. */
export function startJobRunner(
  { databaseUrl, photoDirectory }: ServerConfig,
  mailer: Mailer,
  logger: FastifyBaseLogger,
): () => Promise<void> {
  // A pool of its own: a job holds a connection while it waits for SMTP.
  const database = createDatabase(databaseUrl);
  const options: RunnerOptions = {
    pgPool: database.pool,
    concurrency: CONCURRENT_JOB_COUNT,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (['error', 'warning'].includes(level)) logger.error(message);
    }),
  };
  const stopTimerRunner = superviseRunner(logger, {
    ...options,
    crontab: CRONTAB,
    taskList: {
      purgeExpiredData: () => purgeExpiredData(database, photoDirectory),
      unlockStaleJobs: () => unlockStaleJobs(database),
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
  const stopEmailRunner = superviseRunner(logger, {
    ...options,
    parsedCronItems: [],
    taskList: {
      sendAlertEmail: payload =>
        sendAlertEmail(
          { database, mailer, logger },
          payloadSchemas.sendAlertEmail.parse(payload),
        ),
    },
  });
  return async () => {
    // A second call would reject in the pool.
    if (database.pool.ending) return;
    await Promise.all([stopTimerRunner(), stopEmailRunner()]);
    await database.pool.end();
  };
}
