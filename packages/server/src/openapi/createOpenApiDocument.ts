import { buildServer } from '../buildServer';
import { createDatabase } from '../database/createDatabase';
import { webSocketPushSender } from '../features/push/PushSender';

/** Opens no connection: the server neither listens nor handles a request. */
export async function createOpenApiDocument() {
  const server = buildServer({
    database: createDatabase('postgres://'),
    mailer: { async sendMail() {} },
    pushSender: webSocketPushSender,
    photoDirectory: '',
    logLevel: 'silent',
  });
  await server.ready();
  const document = server.swagger();
  await server.close();
  return document;
}
