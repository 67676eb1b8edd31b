import type { Browser, FrameLocator, Locator, Page } from 'playwright-core';

/** The first load waits for Vite to bundle the dependencies. */
const LOAD_TIMEOUT_MS = 120_000;

export interface PhoneOptions {
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
}

export interface Phone {
  page: Page;
  app: FrameLocator;
  panel: Locator;
  notifications: Locator;
  /** Uncaught exceptions and `console.error` output. */
  errorMessages: string[];
  /** Captures the app and its notification banners, without the panel. */
  saveScreenshot(path: string): Promise<void>;
}

/** Below a `width` of 800 the app fills the viewport, with the panel below it. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  { width = 390, height = 844, colorScheme = 'light' }: PhoneOptions = {},
): Promise<Phone> {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
  });
  const errorMessages: string[] = [];
  page.on('pageerror', error => errorMessages.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });

  const panel = page.getByRole('complementary', { name: 'Control panel' });
  await page.goto(previewUrl, { timeout: LOAD_TIMEOUT_MS });
  try {
    await panel.getByLabel('Selected tag').waitFor();
  } catch (cause) {
    throw new Error(`the preview did not start: ${errorMessages.join('; ')}`, {
      cause,
    });
  }

  const frame = page.getByTitle('Phone');
  return {
    page,
    app: frame.contentFrame(),
    panel,
    notifications: page.getByRole('log', { name: 'Notifications' }),
    errorMessages,
    async saveScreenshot(path) {
      await frame.screenshot({ path, animations: 'disabled' });
    },
  };
}
