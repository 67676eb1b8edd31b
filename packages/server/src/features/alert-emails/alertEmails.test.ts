import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@haulfinch/data';

import { startSmtpInbox } from '../../../../../dev/server/SmtpInbox';
import {
  buildEvent,
  registerTag,
  signInAsNewManager,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { runJobs } from '../../../../../test/support/server/jobFixtures';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager, { name: 'Vaccines' });
});

/** Runs the e-mail jobs of the next `withinMs`, and returns the alerts sent so far. */
async function collectEmails(withinMs = 0) {
  await runJobs(server.database, tag.orgId, 'sendAlertEmail', withinMs);
  return server.inbox
    .getMessages()
    .filter(
      ({ to, subject }) =>
        to === manager.user.email && !subject.endsWith('sign-in code'),
    );
}

async function startCooldown() {
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await collectEmails();
}

test("sends the first e-mail at once, in the manager's zone", async () => {
  await manager.patch('/me', { timeZone: 'Pacific/Auckland' });

  await uploadEvents(manager, tag, [
    buildEvent(1, 8.5),
    buildEvent(5, 9.2, { lat: 52.52, lng: 13.405 }),
  ]);

  expect(await collectEmails()).toMatchObject([
    {
      subject: 'Vaccines — Temperature 9.2 °C, above 8 °C',
      text: expect.stringContaining(
        [
          'When: 10 Jun 2024, 20:05 (Pacific/Auckland)',
          'Began: 10 Jun 2024, 20:01 (Pacific/Auckland)',
          'Where: 52.5200° N, 13.4050° E',
        ].join('\n'),
      ),
    },
  ]);
});

test('sends no second e-mail within 5 min', async () => {
  await startCooldown();

  await uploadEvents(manager, tag, [buildEvent(60, 10)]);

  expect(await collectEmails(4 * MINUTE_MS)).toHaveLength(1);
});

test('sends later incidents as one digest after 5 min', async () => {
  await startCooldown();

  await uploadEvents(manager, tag, [buildEvent(60, 10)]);
  await uploadEvents(manager, tag, [buildEvent(120, 11)]);

  expect(await collectEmails(5 * MINUTE_MS)).toMatchObject([
    { subject: 'Vaccines — Temperature 9 °C, above 8 °C' },
    { subject: 'Vaccines — Temperature 11 °C, above 8 °C (and 1 more)' },
  ]);
});

test("names an open incident in a digest's subject, before a newer acknowledged one", async () => {
  const acknowledgedTag = await registerTag(manager, { name: 'Tulips' });
  await startCooldown();
  await uploadEvents(manager, tag, [buildEvent(60, 10)]);
  await uploadEvents(manager, acknowledgedTag, [buildEvent(120, 11)]);

  await manager.post(`/tags/${acknowledgedTag.id}/acknowledgements`, {});

  const [, email] = await collectEmails(5 * MINUTE_MS);
  expect(email.subject).toBe(
    'Vaccines — Temperature 10 °C, above 8 °C (and 1 more)',
  );
});

test('sends at once again after 5 min without an incident', async () => {
  await startCooldown();
  await collectEmails(5 * MINUTE_MS);

  await uploadEvents(manager, tag, [buildEvent(60, 10)]);

  expect(await collectEmails()).toHaveLength(2);
});

test('sends nothing for a further alert of a known incident', async () => {
  await startCooldown();

  await uploadEvents(manager, tag, [buildEvent(10, 9), buildEvent(20, 9)]);

  expect(await collectEmails(5 * MINUTE_MS)).toHaveLength(1);
});

test('reports a reopened incident', async () => {
  await startCooldown();
  await manager.post(`/tags/${tag.id}/acknowledgements`, {});

  await uploadEvents(manager, tag, [buildEvent(2, 1.5)]);

  const [, email] = await collectEmails(5 * MINUTE_MS);
  expect(email.subject).toBe('Vaccines — Temperature 1.5 °C, below 2 °C');
});

test('lists 20 incidents and counts the rest', async () => {
  const events = Array.from({ length: 300 }, (_, index) =>
    buildEvent(index * 60, 9),
  );

  await uploadEvents(manager, tag, events);

  const [{ text }] = await collectEmails();
  expect(text.match(/^When:/gm)).toHaveLength(20);
  expect(text).toContain('And 280 more in the app.');
});

test.each(['<a href="x">Pallet</a>', '=?utf-8?q?Pallet?='])(
  'keeps the tag name %s as text',
  async name => {
    await uploadEvents(manager, await registerTag(manager, { name }), [
      buildEvent(1, 9),
    ]);

    expect(await collectEmails()).toMatchObject([
      {
        subject: expect.stringContaining(name),
        text: expect.stringContaining(name),
      },
    ]);
  },
);

test('sends no digest to a manager who has since turned notifications off', async () => {
  await startCooldown();
  await uploadEvents(manager, tag, [buildEvent(60, 10)]);

  await manager.patch('/me', { hasNotificationsEnabled: false });

  expect(await collectEmails(5 * MINUTE_MS)).toHaveLength(1);
});

test('sends nothing to a driver', async () => {
  await startCooldown();

  expect(
    server.inbox.getMessages().filter(({ to }) => to.startsWith('driver@')),
  ).toEqual([]);
});

test("names a late open incident in a digest's subject, before its tag's acknowledged one", async () => {
  await startCooldown();
  await uploadEvents(manager, tag, [buildEvent(120, 11)]);
  await manager.post(`/tags/${tag.id}/acknowledgements`, {});

  await uploadEvents(manager, tag, [buildEvent(60, 10)]);

  const [, email] = await collectEmails(5 * MINUTE_MS);
  expect(email.subject).toBe(
    'Vaccines — Temperature 10 °C, above 8 °C (and 1 more)',
  );
});

async function startServerWithoutSmtp() {
  const isolatedServer = await startTestServer();
  onTestFinished(isolatedServer.stop);
  const session = await signInAsNewManager(isolatedServer);
  const isolatedTag = await registerTag(session);
  await isolatedServer.inbox.close();
  return {
    smtpPort: Number(new URL(isolatedServer.inbox.url).port),
    uploadViolation: () =>
      uploadEvents(session, isolatedTag, [buildEvent(1, 9)]),
    runEmailJobs: withinMs =>
      runJobs(
        isolatedServer.database,
        session.user.orgId,
        'sendAlertEmail',
        withinMs,
      ),
  };
}

test('retries while SMTP is down, and then sends once', async () => {
  const { smtpPort, uploadViolation, runEmailJobs } =
    await startServerWithoutSmtp();
  await uploadViolation();
  await runEmailJobs(0);
  await runEmailJobs(30 * SECOND_MS);

  const inbox = await startSmtpInbox({ port: smtpPort });
  onTestFinished(inbox.close);
  await runEmailJobs(30 * SECOND_MS);
  await runEmailJobs(HOUR_MS);

  expect(inbox.getMessages()).toHaveLength(1);
});

test('retries a refused address after 5 min instead of 30 s', async () => {
  const { smtpPort, uploadViolation, runEmailJobs } =
    await startServerWithoutSmtp();
  const onRcptTo = vi.fn((_address, _session, callback) =>
    callback(new Error('No such mailbox')),
  );
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    onRcptTo,
  });
  await new Promise(resolve =>
    smtpServer.listen(smtpPort, '127.0.0.1', resolve),
  );
  onTestFinished(() => smtpServer.close());
  await uploadViolation();
  await runEmailJobs(0);

  await runEmailJobs(MINUTE_MS);
  expect(onRcptTo).toHaveBeenCalledTimes(1);
  await runEmailJobs(5 * MINUTE_MS);
  expect(onRcptTo).toHaveBeenCalledTimes(2);
});
