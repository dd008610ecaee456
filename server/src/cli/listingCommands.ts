import { Command, Option } from 'commander';

import { DATE_ORDERS } from '../csv/dates.ts';
import {
  importBroadcasts,
  type BroadcastImportOptions,
} from '../features/listings/importBroadcasts.ts';
import {
  importShowtimes,
  type ShowtimeImportOptions,
} from '../features/listings/importShowtimes.ts';
import { runWithServices } from './commandServices.ts';
import { createConsoleListener, printSummary } from './importOutput.ts';

const DOCS_PATH = 'docs/nearby.md';

export const importShowtimesCommand = new Command('import-showtimes')
  .description('add theaters and their showtimes')
  .argument('<file>', 'CSV in UTF-8')
  .addOption(new Option('--date-order <order>', 'how to read 01/02/2027').choices(DATE_ORDERS))
  .option('--replace', 'remove the other showtimes of each theater and date in the file')
  .action((filePath: string, options: ShowtimeImportOptions) =>
    runWithServices(async ({ db }) => {
      const counts = await importShowtimes(db, filePath, options, createConsoleListener());
      printSummary(counts, DOCS_PATH);
      if (options.replace) console.log(`${counts.removed} removed`);
    }),
  );

export const importBroadcastsCommand = new Command('import-broadcasts')
  .description('add or update channels and their broadcasts')
  .argument('<file>', 'XMLTV in UTF-8, plain or .gz')
  .requiredOption('--country <code>', 'where the channels are received, such as BR')
  .option('--region <name>', 'a state or province, if not the whole country')
  .action((filePath: string, options: BroadcastImportOptions) =>
    runWithServices(async ({ db }) => {
      printSummary(
        await importBroadcasts(db, filePath, options, createConsoleListener()),
        DOCS_PATH,
      );
    }),
  );
