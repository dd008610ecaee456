import { clamp } from 'date-fns/clamp';
import type { PoolClient } from 'pg';

import { LIMITS } from '../../limits.ts';
import { isContentIdTaken } from '../contents/queries.ts';
import { countCustomLists } from '../lists/customListQueries.ts';
import { saveList } from '../lists/customListService.ts';
import {
  findListRecord,
  getSystemListIds,
  listOwnListIds,
  type SystemListIds,
} from '../lists/queries.ts';
import {
  setListCreationTime,
  writeItems,
  writeRatings,
  writeReviewDrafts,
  type ItemWrite,
} from './activityQueries.ts';
import { claimMatchedEntries, claimPendingLists, type MatchedEntry } from './entryQueries.ts';
import { insertNotices } from './noticeQueries.ts';
import type { ImportRecord } from './queries.ts';
import type { NewNotice } from './schemas.ts';

const BATCH_SIZE = 500;
const EPOCH = new Date(0);
/** A file's dates have no time zone. With the earliest reading, a tie goes to the edit on Platea. */
const EARLIEST_TIME_OF_DAY = 'T00:00:00+14:00';
/** Falls on the same date in nearly every time zone. */
const DISPLAYED_TIME_OF_DAY = 'T12:00:00Z';

/** An undated row loses to every edit, and no row is later than the upload. */
function getEditTime({ createdAt }: ImportRecord, { editedOn }: { editedOn?: string }): Date {
  return editedOn
    ? clamp(editedOn + EARLIEST_TIME_OF_DAY, { start: EPOCH, end: createdAt })
    : EPOCH;
}

function listItemWrites(
  record: ImportRecord,
  { watchedListId, watchlistId }: SystemListIds,
  entry: MatchedEntry,
): ItemWrite[] {
  const { titleId, name, activity, offeredRowCount } = entry;
  const itemsByListId = { ...activity.itemsByListId };
  if (activity.watched && offeredRowCount === 0) itemsByListId[watchedListId] = activity.watched;
  if (activity.watchlist) itemsByListId[watchlistId] = activity.watchlist;

  return Object.entries(itemsByListId).map(([listId, item]) => {
    const addedTime = item.addedOn ? item.addedOn + DISPLAYED_TIME_OF_DAY : record.createdAt;
    const addedAt = clamp(addedTime, { start: EPOCH, end: record.createdAt });
    return { ...item, listId, titleId, name, addedAt, editedAt: getEditTime(record, item) };
  });
}

/** Creates the private lists that the user does not have yet. Requires the user's lock. */
export async function writeLists(
  transaction: PoolClient,
  { id, userId, locale }: ImportRecord,
): Promise<void> {
  const edit = { userId, editedAt: EPOCH.toISOString() };
  const notices: NewNotice[] = [];
  for (const { listId, fields, rowCount } of await claimPendingLists(transaction, id)) {
    const existingList = await findListRecord(transaction, userId, listId);
    if (existingList?.userId === userId) continue;

    const notice = { subject: fields.name, skippedRowCount: rowCount };
    if (await isContentIdTaken(transaction, listId)) {
      notices.push({ ...notice, code: 'list_deleted' });
    } else if ((await countCustomLists(transaction, userId)) >= LIMITS.customLists.maxCount) {
      notices.push({ ...notice, code: 'list_limit_reached' });
    } else {
      await saveList(transaction, edit, { id: listId, language: locale }, fields);
      await setListCreationTime(transaction, listId);
    }
  }
  await insertNotices(transaction, id, notices);
}

/** Writes the next matched entries. Requires the user's lock. */
export async function writeBatch(
  transaction: PoolClient,
  record: ImportRecord,
): Promise<{ isLastBatch: boolean }> {
  const entries = await claimMatchedEntries(transaction, record.id, BATCH_SIZE);
  const systemListIds = await getSystemListIds(transaction, record.userId);

  const ownListIds = await listOwnListIds(transaction, record.userId);
  const items = entries
    .flatMap((entry) => listItemWrites(record, systemListIds, entry))
    .filter((item) => ownListIds.includes(item.listId));
  const ratings = entries.flatMap(({ titleId, name, offeredRowCount, activity: { rating } }) =>
    rating && offeredRowCount === 0
      ? { ...rating, titleId, name, editedAt: getEditTime(record, rating) }
      : [],
  );
  const reviews = entries.flatMap(({ titleId, name, activity: { review } }) =>
    review ? { ...review, titleId, name, editedAt: getEditTime(record, review) } : [],
  );

  await insertNotices(transaction, record.id, [
    ...(await writeItems(transaction, items)),
    ...(await writeReviewDrafts(transaction, record.userId, reviews)),
    ...(await writeRatings(transaction, record.userId, ratings)),
  ]);
  return { isLastBatch: entries.length < BATCH_SIZE };
}
