import { buildServer } from './buildServer';
import type { ServerConfig } from './config';
import { createDatabase } from './database/createDatabase';
import { migrateToLatest } from './database/migrateToLatest';
import { webSocketPushSender } from './features/push/PushSender';
import { createSmtpMailer } from './mail/Mailer';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Migrates the database, then serves the API and the push socket. */
export async function startServer(
  config: ServerConfig,
): Promise<RunningServer> {
  const database = createDatabase(config.databaseUrl);
  const server = buildServer({
    database,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    pushSender: webSocketPushSender,
    logLevel: config.logLevel,
    signInLimits: config.signInLimits,
  });

  async function close() {
    await server.close();
    await database.destroy();
  }

  try {
    await migrateToLatest(database);
    const url = await server.listen({ host: config.host, port: config.port });
    return { url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
