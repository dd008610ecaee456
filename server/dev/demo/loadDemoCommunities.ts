import { hash } from 'node:crypto';

import { executeStatement } from '../../src/db/query.ts';
import { getCatalogTitleId } from '../../src/features/catalog/stableIds.ts';
import { localeSchema, type Locale } from '../../src/locales.ts';
import { createRandom } from '../random.ts';
import type { DemoCommunity } from './communities/demoCommunity.ts';
import { ENGLISH_COMMUNITIES } from './communities/englishCommunities.ts';
import { PORTUGUESE_COMMUNITIES } from './communities/portugueseCommunities.ts';
import { SPANISH_COMMUNITIES } from './communities/spanishCommunities.ts';
import type { DemoContext, DemoUser } from './demoContext.ts';
import { getTestUser, listGeneratedUsers } from './demoUsers.ts';

const COMMUNITIES = {
  'en-US': ENGLISH_COMMUNITIES,
  'es-419': SPANISH_COMMUNITIES,
  'pt-BR': PORTUGUESE_COMMUNITIES,
};
const MIN_MEMBER_COUNT = 18;
const COMMUNITY_AGE_DAYS = 90;
const POST_INTERVAL_DAYS = 2;

function generateCommunity(community: DemoCommunity, language: Locale, users: DemoUser[]) {
  const { name, description, testLoginRole } = community;
  const id = hash('md5', `community:${name}`);
  const random = createRandom(id);
  const speakers = listGeneratedUsers(users).filter((user) => user.locale === language);
  const authors = random.sampleItems(
    speakers,
    random.nextInteger(MIN_MEMBER_COUNT, speakers.length),
  );

  const testLogins = testLoginRole ? [getTestUser(users, 'member')] : [];
  const members =
    testLoginRole === 'owner' ? [...testLogins, ...authors] : [...authors, ...testLogins];
  const [ownerId, ...memberIds] = members.map((user) => user.id);

  const posts = community.posts.map(([body, titleSlug], index) => ({
    id: hash('md5', `post:${name}:${index}`),
    communityId: id,
    userId: members[index]?.id,
    titleId: titleSlug && getCatalogTitleId(titleSlug),
    language,
    body,
    ageDays: (community.posts.length - index - random.nextFraction()) * POST_INTERVAL_DAYS,
  }));
  return { id, name, description, language, ownerId, memberIds, posts };
}

/** The newcomer and staff logins belong to no community, which shows the empty states. */
export async function loadDemoCommunities({ db, users }: DemoContext): Promise<void> {
  const communities = localeSchema.options.flatMap((language) =>
    COMMUNITIES[language].map((community) => generateCommunity(community, language, users)),
  );

  await executeStatement(
    db,
    `WITH entries AS (
       SELECT *, now() - make_interval(days => $2) AS created_at
         FROM json_to_recordset($1) AS records (
           id uuid, "ownerId" uuid, name text, description text, language text, "memberIds" uuid[])
     ), communities_insert AS (
       INSERT INTO communities (id, owner_id, name, description, language, created_at)
       SELECT id, "ownerId", name, description, language, created_at FROM entries
     )
     INSERT INTO memberships (community_id, user_id, joined_at)
     SELECT id, user_id, created_at + position * interval '1 day'
       FROM entries, unnest("memberIds") WITH ORDINALITY AS members (user_id, position)`,
    [JSON.stringify(communities), COMMUNITY_AGE_DAYS],
  );
  await executeStatement(
    db,
    `WITH entries AS (
       SELECT *, now() - "ageDays" * interval '1 day' AS created_at
         FROM json_to_recordset($1) AS records (
           id uuid, "communityId" uuid, "userId" uuid, "titleId" uuid, language text, body text,
           "ageDays" float)
     ), contents_insert AS (
       INSERT INTO contents (id, type, user_id, community_id, language, is_public, created_at, published_at)
       SELECT id, 'post', "userId", "communityId", language, true, created_at, created_at FROM entries
     ), titles_insert AS (
       INSERT INTO content_titles (content_id, title_id, position)
       SELECT id, "titleId", 1 FROM entries WHERE "titleId" IS NOT NULL
     )
     INSERT INTO posts (id, body) SELECT id, body FROM entries`,
    [JSON.stringify(communities.flatMap((community) => community.posts))],
  );
}
