import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify';
import type { QueryResult } from 'pg';

import { queryRows } from '../../db/query.ts';
import type { Services } from '../../services.ts';
import { ensureImageFile } from '../images/service.ts';
import { listUserVideoIds } from '../videos/queries.ts';
import { getVideoKeys } from '../videos/videoFiles.ts';
import { DATASET_QUERIES } from './datasets.ts';
import { escapeFormula } from './formulaEscaping.ts';
import {
  listCustomLists,
  listOwnImages,
  selectListIndexTable,
  selectListTable,
  selectReviewTable,
  selectWatchedTable,
  selectWatchlistTable,
} from './queries.ts';
import type { ArchiveEntry } from './streamArchive.ts';

const JSON_INDENT = 2;

function createCsvEntry(path: string, selectTable: () => Promise<QueryResult>): ArchiveEntry {
  return {
    path,
    isCompressible: true,
    async openStream() {
      const { rows, fields } = await selectTable();
      return stringify(rows, {
        header: true,
        columns: fields.map((field) => field.name),
        // A spreadsheet that splits at semicolons would start a new cell inside unquoted text.
        quoted_match: /[;\t]/,
        cast: { string: escapeFormula },
      });
    },
  };
}

function createJsonEntry(path: string, listRecords: () => Promise<object[]>): ArchiveEntry {
  return {
    path,
    isCompressible: true,
    openStream: async () => Readable.from(JSON.stringify(await listRecords(), null, JSON_INDENT)),
  };
}

/** Ends in the id, by which an import finds the list's row in `lists.csv`. */
function getListPath({ id, name }: { id: string; name: string }): string {
  const words =
    name
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return `lists/${[...words, id].join('-')}.csv`;
}

async function listMediaEntries(
  { db, storage }: Services,
  userId: string,
): Promise<ArchiveEntry[]> {
  const keysByPath = new Map<string, string>();
  for (const { id } of await listOwnImages(db, userId)) {
    keysByPath.set(`images/${id}.webp`, await ensureImageFile(storage, id));
  }
  for (const id of await listUserVideoIds(db, userId)) {
    keysByPath.set(`videos/${id}.mp4`, getVideoKeys(id).media);
  }

  const entries: ArchiveEntry[] = [];
  for (const [path, key] of keysByPath) {
    if (!(await storage.hasFile(key))) continue;
    const openStream = () => Promise.resolve(createReadStream(storage.resolvePath(key)));
    entries.push({ path, isCompressible: false, openStream });
  }
  return entries;
}

export async function listArchiveEntries(
  services: Services,
  userId: string,
  options: { includesMedia: boolean },
): Promise<ArchiveEntry[]> {
  const { db } = services;
  const lists = await listCustomLists(db, userId);
  return [
    createCsvEntry('watched.csv', () => selectWatchedTable(db, userId)),
    createCsvEntry('watchlist.csv', () => selectWatchlistTable(db, userId)),
    createCsvEntry('reviews.csv', () => selectReviewTable(db, userId)),
    createCsvEntry('lists.csv', () => selectListIndexTable(db, userId)),
    ...lists.map((list) => createCsvEntry(getListPath(list), () => selectListTable(db, list.id))),
    ...Object.entries(DATASET_QUERIES).map(([name, sql]) =>
      createJsonEntry(`data/${name}.json`, () => queryRows(db, sql, [userId])),
    ),
    ...(options.includesMedia ? await listMediaEntries(services, userId) : []),
  ];
}
