import {
  describeDatabaseError,
  describeEnvironment,
  describeListenError,
} from './server/consoleMessages';
import { devSettingsSchema } from './server/devSettings';
import { ensureDatabase } from './server/ensureDatabase';
import { startDevEnvironment } from './server/startDevEnvironment';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const parseResult = devSettingsSchema.safeParse(process.env);
if (!parseResult.success) {
  const { issues } = parseResult.error;
  exitWithError(
    issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '),
  );
}
const settings = parseResult.data;

await ensureDatabase(settings.DATABASE_URL).catch((error: unknown) =>
  exitWithError(describeDatabaseError(error, settings.DATABASE_URL)),
);

const environment = await startDevEnvironment({
  databaseUrl: settings.DATABASE_URL,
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
