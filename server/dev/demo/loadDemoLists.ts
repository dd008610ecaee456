import { hash } from 'node:crypto';

import { executeStatement } from '../../src/db/query.ts';
import { createRandom } from '../random.ts';
import type { DemoContext, DemoUser } from './demoContext.ts';
import { getTestUser, listGeneratedUsers } from './demoUsers.ts';
import type { DemoList } from './lists/demoList.ts';
import { ENGLISH_LISTS } from './lists/englishLists.ts';
import { MEMBER_LISTS } from './lists/memberLists.ts';
import { PORTUGUESE_LISTS } from './lists/portugueseLists.ts';
import { SPANISH_LISTS } from './lists/spanishLists.ts';

const LISTS_BY_LOCALE = {
  'en-US': ENGLISH_LISTS,
  'es-419': SPANISH_LISTS,
  'pt-BR': PORTUGUESE_LISTS,
};
const MAX_AGE_DAYS = 30;
const MEMBER_LIST_INTERVAL_DAYS = 6;

function createRecord(list: DemoList, author: DemoUser, ageDays: number) {
  const id = hash('md5', `list:${list.name}`);
  return { id, userId: author.id, language: author.locale, ageDays, isPublic: true, ...list };
}

function createRecords(users: DemoUser[]) {
  const random = createRandom('lists');
  const member = getTestUser(users, 'member');
  const authors = listGeneratedUsers(users);

  const memberRecords = MEMBER_LISTS.map((list, index) =>
    createRecord(list, member, (index + 1) * MEMBER_LIST_INTERVAL_DAYS),
  );
  const otherRecords = Object.entries(LISTS_BY_LOCALE).flatMap(([locale, lists]) => {
    const localeAuthors = authors.filter((author) => author.locale === locale);
    return lists.map((list) =>
      createRecord(list, random.pickItem(localeAuthors), random.nextFraction() * MAX_AGE_DAYS),
    );
  });
  return [...memberRecords, ...otherRecords];
}

export async function loadDemoLists({ db, users }: DemoContext): Promise<void> {
  await executeStatement(
    db,
    `WITH records AS (
       SELECT *, now() - "ageDays" * interval '1 day' AS created_at
         FROM json_to_recordset($1) AS records (
           id uuid, "userId" uuid, language text, "ageDays" float, "isPublic" boolean, name text,
           description text, template text, "targetCount" int, genre text, year int, "notesBySlug" json
         )
     ), contents_insert AS (
       INSERT INTO contents (id, type, user_id, language, is_public, created_at, published_at)
       SELECT id, 'list', "userId", language, "isPublic", created_at, CASE WHEN "isPublic" THEN created_at END
         FROM records
     ), lists_insert AS (
       INSERT INTO lists (id, user_id, name, description, template, target_count, genre, year, updated_at)
       SELECT id, "userId", name, description, template, "targetCount", genre, year, created_at FROM records
     )
     INSERT INTO list_items (list_id, title_id, is_present, is_present_edited_at, added_at, sort_key, note)
     SELECT records.id, (SELECT id FROM titles WHERE titles.slug = items.slug), true, created_at, created_at, position, note
       FROM records, json_each_text("notesBySlug") WITH ORDINALITY AS items (slug, note, position)`,
    [JSON.stringify(createRecords(users))],
  );
}
