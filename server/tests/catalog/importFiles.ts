import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { mediaDirectory, visitor } from '../support/testServer.ts';
import { getTitle } from '../support/titles.ts';

/** Writes `contentsByPath` to a new directory, which is removed with the test server's media. */
export async function writeDirectory(contentsByPath) {
  const directory = path.join(mediaDirectory, randomUUID());
  for (const [relativePath, contents] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, contents);
  }
  return directory;
}

export async function writeInputFile(contents, fileName = 'input.json') {
  return path.join(await writeDirectory({ [fileName]: contents }), fileName);
}

/** A string is a line as it is; anything else is serialized. */
export function formatLine(row) {
  return typeof row === 'string' ? row : JSON.stringify(row);
}

/** Returns the counts of `runImport(listener)` and the bad rows that it reported. */
export async function collectReport(runImport) {
  const badRows = [];
  const counts = await runImport({
    onBadRow: (location, reason) => badRows.push(`${location}: ${reason}`),
  });
  return { ...counts, badRows };
}

export async function findTitleByName(query, options) {
  const response = await visitor.get('/titles').query({ query }).expect(200);
  return getTitle(response.body.items[0], options);
}
