import type { InlineConfig } from 'vite';

import {
  createDatabase,
  migrateToLatest,
  startServer,
} from '@haulfinch/server';

import { seedDemoData } from '../demo/seedDemoData';
import { CleanupStack } from './CleanupStack';
import { FakeTagStore } from './FakeTagStore';
import { getInboxEntries } from './inboxEntries';
import { startSmtpInbox } from './SmtpInbox';
import { startControlServer } from './startControlServer';
import { startPreviewServer } from './startPreviewServer';

const MAX_INBOX_ENTRY_COUNT = 20;
const RAISED_SIGN_IN_LIMITS = {
  codesPerHour: 1000,
  codesPerDay: 10_000,
  codesPerClientPerHour: 10_000,
};

interface DevEnvironmentOptions {
  /** The database must exist. */
  databaseUrl: string;
  photoDirectory: string;
  /** The API's interface. Everything else listens on loopback. */
  host: string;
  apiPort: number;
  previewPort: number;
  viteOverrides?: InlineConfig;
}

export interface DevEnvironment {
  previewUrl: string;
  apiUrl: string;
  close(): Promise<void>;
}

export async function startDevEnvironment({
  databaseUrl,
  photoDirectory,
  host,
  apiPort,
  previewPort,
  viteOverrides,
}: DevEnvironmentOptions): Promise<DevEnvironment> {
  const cleanups = new CleanupStack();
  try {
    const database = createDatabase(databaseUrl);
    cleanups.defer(() => database.destroy());
    await migrateToLatest(database);

    const inbox = await startSmtpInbox();
    cleanups.defer(() => inbox.close());

    const api = await startServer({
      databaseUrl,
      smtpUrl: inbox.url,
      mailFrom: 'Haulfinch <no-reply@haulfinch.example>',
      photoDirectory,
      host,
      port: apiPort,
      logLevel: 'warn',
      signInLimits: RAISED_SIGN_IN_LIMITS,
    });
    cleanups.defer(() => api.close());

    const tagStore = await FakeTagStore.load(database);
    await seedDemoData({ database, apiUrl: api.url, inbox, tagStore });
    // The codes with which seeding signed in are consumed, so the panel omits them.
    const seedMessageCount = inbox.getMessages().length;

    const control = await startControlServer({
      database,
      tagStore,
      getInboxEntries: () =>
        getInboxEntries(inbox)
          .slice(seedMessageCount)
          .slice(-MAX_INBOX_ENTRY_COUNT)
          .reverse(),
    });
    cleanups.defer(() => control.close());

    const preview = await startPreviewServer({
      port: previewPort,
      apiUrl: api.url,
      controlUrl: control.url,
      viteOverrides,
    });
    cleanups.defer(() => preview.close());

    return {
      previewUrl: preview.url,
      apiUrl: api.url,
      close: () => cleanups.dispose(),
    };
  } catch (error) {
    await cleanups.dispose();
    throw error;
  }
}
