import type { ImportCounts, ImportListener } from '../features/catalog/importReport.ts';

const PROGRESS_INTERVAL_MS = 2000;

/** Prints to standard error, which leaves standard output to the summary. */
export function createConsoleListener(): ImportListener {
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
export function printSummary(
  { added, updated, unchanged, skipped }: ImportCounts,
  docsPath: string,
): void {
  console.log(`${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped`);
  if (added + updated + unchanged === 0) {
    throw new Error(`The input has no usable row. ${docsPath} describes the formats.`);
  }
}
