import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `Chromium not found (tried ${candidates.join(', ')}): add it to PATH, or set CHROMIUM_PATH.`,
  );
}
