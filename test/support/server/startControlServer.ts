import { randomBytes } from 'node:crypto';

import Fastify from 'fastify';

import { profileTemplateSchema, templateBodySchema } from '@haulfinch/data';
import {
  createOrganisation,
  createUser,
  type Database,
  saveTemplate,
} from '@haulfinch/server';

import type { InboxMessage, SmtpInbox } from '../../../dev/server/SmtpInbox';

/** Gives tests in other processes access to `database` and `inbox`. */
export async function startControlServer(database: Database, inbox: SmtpInbox) {
  const server = Fastify();
  const readMessages = new WeakSet<InboxMessage>();

  server.post('/organisations', async () => {
    const domain = `${randomBytes(6).toString('hex')}.example`;
    const managerEmail = `manager@${domain}`;
    const driverEmail = `driver@${domain}`;
    const { organisation } = await createOrganisation(database, {
      name: 'Test Haulage',
      managerEmail,
    });
    const orgId = organisation.id;
    await createUser(database, { orgId, email: driverEmail, role: 'driver' });
    return { orgId, managerEmail, driverEmail };
  });

  server.post<{ Body: { orgId: string } }>('/templates', async ({ body }) =>
    profileTemplateSchema.parse(
      await saveTemplate(database, body.orgId, templateBodySchema.parse(body)),
    ),
  );

  server.post<{ Body: { email: string } }>('/next-code', async ({ body }) => {
    const message = inbox
      .getMessages()
      .find(
        candidate =>
          candidate.to === body.email &&
          candidate.subject.endsWith('sign-in code') &&
          !readMessages.has(candidate),
      );
    if (!message) return { code: null };
    readMessages.add(message);
    return { code: message.text.match(/\d{6}/)?.[0] };
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
