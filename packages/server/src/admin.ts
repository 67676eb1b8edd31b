import { program } from 'commander';

import { readDatabaseUrl } from './config';
import { createDatabase } from './database/createDatabase';
import { migrateToLatest } from './database/migrateToLatest';
import { describeError } from './describeError';
import { createOrganisation } from './features/accounts/queries';

program
  .name('npm run admin --')
  .description('Administers the Haulfinch database at DATABASE_URL.');

program
  .command('create-organisation')
  .description('create an organisation and its first manager')
  .requiredOption('--name <name>', 'the name of the organisation')
  .requiredOption('--manager-email <email>', "the manager's e-mail address")
  .action(async (options: { name: string; managerEmail: string }) => {
    const database = createDatabase(readDatabaseUrl(process.env));
    try {
      await migrateToLatest(database);
      const { organisation, manager } = await createOrganisation(
        database,
        options,
      );
      console.log(
        `Created ${organisation.name}. ${manager.email} can now sign in as its manager.`,
      );
    } finally {
      await database.destroy();
    }
  });

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${describeError(error)}`);
}
