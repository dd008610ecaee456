import { Command } from 'commander';

import { prepareDatabase } from '../prepareDatabase.ts';
import { runWithServices } from './commandServices.ts';

export const migrateCommand = new Command('migrate')
  .description('apply pending migrations and load the bundled seed data')
  .action(async () => {
    await runWithServices(({ db }) => prepareDatabase(db));
    console.log('The database is up to date.');
  });
