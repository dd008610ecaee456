import {
  MAX_PREFETCHED_ITEM_COUNT,
  selectPrefetchedLists,
} from '@/features/lists/prefetchCustomLists';
import { createCurrentUser } from '@/tests/support/factories';

import { createList } from './factories';

const user = createCurrentUser();

function createCustomList(itemCount: number, updatedAt: string) {
  return createList(user, { isSystem: false, template: 'blank', itemCount, updatedAt });
}

it('selects the most recently changed lists that fit beside the system lists', () => {
  const watchedList = createList(user, { itemCount: MAX_PREFETCHED_ITEM_COUNT - 600 });
  const newLongList = createCustomList(500, '2026-03-01T00:00:00Z');
  const oldLongList = createCustomList(500, '2026-02-01T00:00:00Z');
  const oldShortList = createCustomList(100, '2026-01-01T00:00:00Z');

  const selectedLists = selectPrefetchedLists([
    oldShortList,
    oldLongList,
    newLongList,
    watchedList,
  ]);

  expect(selectedLists).toEqual([newLongList, oldShortList]);
});
