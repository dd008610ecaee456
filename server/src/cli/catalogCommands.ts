import { Command } from 'commander';

import { attachLicensedMedia } from '../features/artwork/licensedMediaService.ts';
import type { ImportCounts, ImportListener } from '../features/catalog/importReport.ts';
import { vacuumCatalog } from '../features/catalog/queries.ts';
import { importCatalogFile } from '../features/catalog/service.ts';
import { importWikidataDump } from '../features/catalog/wikidata/service.ts';
import { runWithServices } from './commandServices.ts';

const PROGRESS_INTERVAL_MS = 2000;

/** Prints to standard error, which leaves standard output to the summary. */
function createConsoleListener(): ImportListener {
  let lastProgress = { phase: '', printedAt: 0 };
  return {
    onProgress(phase, rowCount) {
      const isDue = Date.now() - lastProgress.printedAt >= PROGRESS_INTERVAL_MS;
      if (phase === lastProgress.phase && !isDue) return;
      console.error(phase === lastProgress.phase ? `${phase}: ${rowCount} rows` : `${phase}…`);
      lastProgress = { phase, printedAt: Date.now() };
    },
    onBadRow(location, reason) {
      console.error(`Skipped ${location}: ${reason}`);
    },
  };
}

/** Throws if the input held nothing usable, so that the command fails. */
function printSummary({ added, updated, unchanged, skipped }: ImportCounts): void {
  console.log(`${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped`);
  if (added + updated + unchanged === 0) {
    throw new Error('The input has no usable row. docs/catalog.md describes the formats.');
  }
}

export const importTitlesCommand = new Command('import-titles')
  .description('add or update titles from a file in the format of seed/catalog')
  .argument('<file>', 'JSON Lines, plain or .gz')
  .action((filePath: string) =>
    runWithServices(async ({ db }) => {
      printSummary(await importCatalogFile(db, filePath, 'operator', createConsoleListener()));
      await vacuumCatalog(db);
    }),
  );

export const importWikidataCommand = new Command('import-wikidata')
  .description('add or update the films and series of a Wikidata JSON dump')
  .argument('<file>', 'one entity per line, plain or .gz')
  .action((filePath: string) =>
    runWithServices(async ({ db }) => {
      printSummary(await importWikidataDump(db, filePath, createConsoleListener()));
      await vacuumCatalog(db);
    }),
  );

export const attachMediaCommand = new Command('attach-media')
  .description('attach licensed posters, backdrops and trailers')
  .argument('<directory>', 'holds <id>/poster.jpg, <id>/backdrop.jpg and <id>/trailer.mp4')
  .action((directory: string) =>
    runWithServices(async (services) => {
      printSummary(await attachLicensedMedia(services, directory, createConsoleListener()));
    }),
  );
