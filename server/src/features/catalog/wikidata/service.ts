import type { Pool } from 'pg';

import { countryCodeSchema } from '../../titles/codes.ts';
import type { ImportCounts, ImportListener } from '../importReport.ts';
import { readJsonRecords } from '../jsonRecords.ts';
import { languageCodeSchema } from '../schemas.ts';
import {
  IMPORT_BATCH_SIZE,
  readStagedBatches,
  runImportSession,
  saveRows,
  stageFile,
  type ImportSession,
} from '../stagedImport.ts';
import { completeDraft } from './completeDraft.ts';
import { findCountryCode } from './countryCodes.ts';
import { findDefaultLabel, listValues, parseEntity, type Entity } from './entities.ts';
import {
  createItemTable,
  getItemsById,
  indexItemTable,
  insertItems,
  type ReferencedItem,
} from './queries.ts';
import { createTitleDraft, listReferencedIds, type TitleDraft } from './titleDrafts.ts';
import { PROPERTIES } from './vocabulary.ts';

/** Official dumps start each line this way, which lets most lines be skipped unparsed. */
const LEADING_ID_PATTERN = /^\{"type":"item","id":"(Q\d+)"/;

/** A million numbers take a fraction of the memory of a million strings. */
function getNumericId(itemId: string): number {
  return Number(itemId.slice(1));
}

/** Returns the numeric ids of the items that the titles refer to. */
async function stageTitles(session: ImportSession, filePath: string): Promise<Set<number>> {
  const referencedIds = new Set<number>();
  await stageFile(session, filePath, (json) => {
    const draft = createTitleDraft(parseEntity(json));
    if (draft) listReferencedIds(draft).forEach((id) => referencedIds.add(getNumericId(id)));
    return draft;
  });
  return referencedIds;
}

function createReferencedItem(entity: Entity): ReferencedItem {
  const label = findDefaultLabel(entity);
  const [countryCode] = listValues(entity, PROPERTIES.countryCode, countryCodeSchema);
  return {
    id: entity.id,
    label: label ?? null,
    countryCode: countryCode ?? findCountryCode(label ?? '') ?? null,
    languageCode: listValues(entity, PROPERTIES.languageCode, languageCodeSchema)[0] ?? null,
    sitelinkCount: Object.keys(entity.sitelinks).length,
  };
}

function parseReferencedItem(json: string, referencedIds: Set<number>): ReferencedItem | null {
  const leadingId = LEADING_ID_PATTERN.exec(json)?.[1];
  if (leadingId && !referencedIds.has(getNumericId(leadingId))) return null;
  try {
    const entity = parseEntity(json);
    return referencedIds.has(getNumericId(entity.id)) ? createReferencedItem(entity) : null;
  } catch {
    // `stageTitles` has reported the lines that hold no entity.
    return null;
  }
}

async function stageReferencedItems(
  { connection, report }: ImportSession,
  filePath: string,
  referencedIds: Set<number>,
): Promise<void> {
  await createItemTable(connection);
  const items: ReferencedItem[] = [];
  for await (const { lineNumber, json } of readJsonRecords(filePath)) {
    const item = parseReferencedItem(json, referencedIds);
    if (item) items.push(item);
    if (items.length === IMPORT_BATCH_SIZE) await insertItems(connection, items.splice(0));
    report.reportProgress('Reading people, genres and countries', lineNumber);
  }
  await insertItems(connection, items);
  await indexItemTable(connection);
}

/** Reads the dump twice, because a title may come before or after the items that it refers to. */
export function importWikidataDump(
  pool: Pool,
  filePath: string,
  listener: ImportListener,
): Promise<ImportCounts> {
  return runImportSession(pool, listener, async (session) => {
    const referencedIds = await stageTitles(session, filePath);
    await stageReferencedItems(session, filePath, referencedIds);

    for await (const drafts of readStagedBatches<TitleDraft>(session)) {
      const itemIds = drafts.flatMap(({ entry }) => listReferencedIds(entry));
      const itemsById = await getItemsById(session.connection, itemIds);
      const rows = drafts.map((row) => ({ ...row, entry: completeDraft(row.entry, itemsById) }));
      await saveRows(session, rows, 'wikidata');
    }
  });
}
