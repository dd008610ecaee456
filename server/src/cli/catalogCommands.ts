import { Command } from 'commander';

import { attachLicensedMedia } from '../features/artwork/licensedMediaService.ts';
import { vacuumCatalog } from '../features/catalog/queries.ts';
import { importCatalogFile } from '../features/catalog/service.ts';
import { importWikidataDump } from '../features/catalog/wikidata/service.ts';
import { runWithServices } from './commandServices.ts';
import { createConsoleListener, printSummary } from './importOutput.ts';

const DOCS_PATH = 'docs/catalog.md';

export const importTitlesCommand = new Command('import-titles')
  .description('add or update titles from a file in the format of seed/catalog')
  .argument('<file>', 'JSON Lines, plain or .gz')
  .action((filePath: string) =>
    runWithServices(async ({ db }) => {
      printSummary(
        await importCatalogFile(db, filePath, 'operator', createConsoleListener()),
        DOCS_PATH,
      );
      await vacuumCatalog(db);
    }),
  );

export const importWikidataCommand = new Command('import-wikidata')
  .description('add or update the films and series of a Wikidata JSON dump')
  .argument('<file>', 'one entity per line, plain or .gz')
  .action((filePath: string) =>
    runWithServices(async ({ db }) => {
      printSummary(await importWikidataDump(db, filePath, createConsoleListener()), DOCS_PATH);
      await vacuumCatalog(db);
    }),
  );

export const attachMediaCommand = new Command('attach-media')
  .description('attach licensed posters, backdrops and trailers')
  .argument('<directory>', 'holds <id>/poster.jpg, <id>/backdrop.jpg and <id>/trailer.mp4')
  .action((directory: string) =>
    runWithServices(async (services) => {
      printSummary(
        await attachLicensedMedia(services, directory, createConsoleListener()),
        DOCS_PATH,
      );
    }),
  );
