import type { Pool } from 'pg';

import type { Viewer } from '../../http/access.ts';
import { searchCommunities } from '../communities/queries.ts';
import { listPublicLists } from '../lists/publicListQueries.ts';
import { searchPeople } from '../people/queries.ts';
import { searchProfiles } from '../profiles/queries.ts';
import { searchTitles } from '../title-search/service.ts';
import type { SearchResults } from './schemas.ts';

const TITLE_GROUP_SIZE = 4;
const GROUP_SIZE = 3;

export async function searchAllTypes(
  pool: Pool,
  viewer: Viewer,
  query: string,
): Promise<SearchResults> {
  const search = { query, limit: GROUP_SIZE };
  const [titles, people, users, lists, communities] = await Promise.all([
    searchTitles(pool, viewer, { query, limit: TITLE_GROUP_SIZE }),
    searchPeople(pool, viewer.locale, search),
    searchProfiles(pool, viewer.id, search),
    listPublicLists(pool, viewer, search),
    searchCommunities(pool, viewer, search),
  ]);
  return { titles, people, users, lists, communities };
}
