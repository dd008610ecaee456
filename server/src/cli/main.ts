import { Command } from 'commander';

import { exitWithError } from '../processLifecycle.ts';
import {
  attachMediaCommand,
  importTitlesCommand,
  importWikidataCommand,
} from './catalogCommands.ts';
import { importBroadcastsCommand, importShowtimesCommand } from './listingCommands.ts';
import { migrateCommand } from './migrateCommand.ts';
import { grantStaffCommand, revokeStaffCommand } from './staffCommands.ts';

const program = new Command('npm run cli --').description('Operator commands for a Platea server');
program.addCommand(attachMediaCommand);
program.addCommand(importTitlesCommand);
program.addCommand(importWikidataCommand);
program.addCommand(importBroadcastsCommand);
program.addCommand(importShowtimesCommand);
program.addCommand(migrateCommand);
program.addCommand(grantStaffCommand);
program.addCommand(revokeStaffCommand);

program.parseAsync().catch(exitWithError);
