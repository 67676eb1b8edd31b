import path from 'node:path';

import {
  describeDatabaseError,
  describeEnvironment,
  describeListenError,
} from './server/consoleMessages';
import { devSettingsSchema } from './server/devSettings';
import { ensureDatabase } from './server/ensureDatabase';
import { startDevEnvironment } from './server/startDevEnvironment';

const PHOTO_DIRECTORY = path.join(import.meta.dirname, 'server/.photos');

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const parseResult = devSettingsSchema.safeParse(process.env);
if (!parseResult.success) {
  const { issues } = parseResult.error;
  exitWithError(
    issues.map(issue => `${issue.path.join()} ${issue.message}`).join('; '),
  );
}
const settings = parseResult.data;

await ensureDatabase(settings.DATABASE_URL).catch((error: unknown) =>
  exitWithError(describeDatabaseError(error, settings.DATABASE_URL)),
);

const environment = await startDevEnvironment({
  databaseUrl: settings.DATABASE_URL,
  photoDirectory: PHOTO_DIRECTORY,
  host: settings.HOST,
  apiPort: settings.PORT,
  previewPort: settings.PREVIEW_PORT,
}).catch((error: unknown) => {
  const message = describeListenError(error, settings);
  if (message) exitWithError(message);
  throw error;
});
console.log(describeEnvironment(environment));

// The listeners stay installed: npm forwards a signal that the terminal has
// already sent to the whole process group.
await new Promise(resolve =>
  process.on('SIGINT', resolve).on('SIGTERM', resolve),
);
await environment.close();
