import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from 'playwright-core';

import { createControlApi } from '../../../dev/preview/controlApi';
import { LOOPBACK_HOST } from '../../../dev/server/addresses';
import { CleanupStack } from '../../../dev/server/CleanupStack';
import { startDevEnvironment } from '../../../dev/server/startDevEnvironment';
import { createPhotoDirectory } from '../server/createPhotoDirectory';
import { createTestDatabase } from '../server/createTestDatabase';
import { findChromium } from './findChromium';
import { openPhone, type PhoneOptions } from './openPhone';

const CACHE_ROOT_URL = new URL(
  '../../../node_modules/.cache/',
  import.meta.url,
);

/** Chromium and a seeded development environment that shares nothing with others. */
export async function startBrowserEnvironment() {
  const executablePath = findChromium();
  const cleanups = new CleanupStack();
  try {
    const database = await createTestDatabase();
    cleanups.defer(() => database.drop());
    const photoDirectory = await createPhotoDirectory();
    cleanups.defer(photoDirectory.remove);

    const cacheDir = fileURLToPath(
      new URL(`preview-${randomUUID()}`, CACHE_ROOT_URL),
    );
    cleanups.defer(() => rm(cacheDir, { recursive: true, force: true }));

    const { previewUrl, apiUrl, close } = await startDevEnvironment({
      databaseUrl: database.url,
      photoDirectory: photoDirectory.path,
      host: LOOPBACK_HOST,
      apiPort: 0,
      previewPort: 0,
      // Without a watcher, a file saved during a test does not reload its page.
      viteOverrides: { cacheDir, server: { watch: { ignored: '**' } } },
    });
    cleanups.defer(close);

    const browser = await chromium.launch({ executablePath });
    cleanups.defer(() => browser.close());

    return {
      previewUrl,
      apiUrl,
      controlApi: createControlApi(previewUrl),
      openPhone: (options?: PhoneOptions) =>
        openPhone(browser, previewUrl, options),
      close: () => cleanups.dispose(),
    };
  } catch (error) {
    await cleanups.dispose();
    throw error;
  }
}
