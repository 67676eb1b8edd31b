import type { FastifyBaseLogger } from 'fastify';

import { buildServer } from './buildServer';
import type { ServerConfig } from './config';
import { createDatabase } from './database/createDatabase';
import { migrateToLatest } from './database/migrateToLatest';
import { preparePhotoDirectory } from './features/photos/photoFiles';
import { webSocketPushSender } from './features/push/PushSender';
import { startJobRunner } from './jobs/startJobRunner';
import { createSmtpMailer } from './mail/Mailer';

/**
 * Holds a fleet that reconnects at once. Past Node's default of 511, an upload's
 * connection waits for TCP retransmissions. Linux caps it at `net.core.somaxconn`.
 */
const LISTEN_BACKLOG = 16_384;

interface RunningServer {
  url: string;
  logger: FastifyBaseLogger;
  close(): Promise<void>;
}

/** Migrates the database, then runs jobs and serves the API and the push socket. */
export async function startServer(
  config: ServerConfig,
): Promise<RunningServer> {
  const database = createDatabase(config.databaseUrl);
  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const server = buildServer({
    database,
    mailer,
    pushSender: webSocketPushSender,
    photoDirectory: config.photoDirectory,
    logLevel: config.logLevel,
    trustedProxies: config.trustedProxies,
    signInLimits: config.signInLimits,
  });
  let stopJobRunner: (() => Promise<void>) | undefined;

  async function closeServer() {
    await Promise.all([server.close(), stopJobRunner?.()]);
    await database.destroy();
  }

  try {
    await preparePhotoDirectory(config.photoDirectory);
    await migrateToLatest(database);
    stopJobRunner = startJobRunner(config, mailer, server.log);
    const url = await server.listen({
      host: config.host,
      port: config.port,
      backlog: LISTEN_BACKLOG,
    });
    return { url, logger: server.log, close: closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}
