import { describeDatabaseError } from '../dev/server/consoleMessages';
import { devSettingsSchema } from '../dev/server/devSettings';
import { executeStatement, getMaintenanceUrl } from '../dev/server/postgres';
import { findChromium } from '../test/support/browser/findChromium';

/** Throws an error whose one-line message names what is missing. */
export async function assertTestPrerequisites(): Promise<void> {
  await assertPostgresAvailable();
  findChromium();
}

async function assertPostgresAvailable(): Promise<void> {
  const setting = devSettingsSchema.shape.DATABASE_URL.safeParse(
    process.env.DATABASE_URL,
  );
  if (!setting.success)
    throw new Error('DATABASE_URL must be a postgres:// URL.');

  // Tests create their own databases, so the one in the URL need not exist.
  const maintenanceUrl = getMaintenanceUrl(setting.data);
  try {
    await executeStatement(maintenanceUrl, 'SELECT 1');
  } catch (cause) {
    throw new Error(describeDatabaseError(cause, maintenanceUrl), { cause });
  }
}
