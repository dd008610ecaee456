import fc from 'fast-check';

import { applyPendingListMutations } from '@/features/lists/applyPendingListMutations';
import { applyPendingMutations } from '@/features/lists/applyPendingMutations';
import {
  clearRatingMutation,
  createListMutation,
  removeListItemMutation,
  reorderListMutation,
  saveListItemMutation,
  setRatingMutation,
} from '@/features/lists/mutations';
import type { Schemas } from '@/lib/api/types';
import type { MutationDefinition, QueuedMutation } from '@/lib/offline/mutationDefinition';
import { createCurrentUser } from '@/tests/support/factories';

import { createListItem } from './factories';

const user = createCurrentUser();
const { watchedListId, watchlistId } = user;
const item = createListItem({}, { score: 3 });
const { title } = item;

function createMutation<Payload>(
  { kind }: MutationDefinition<Payload>,
  payload: Payload,
): QueuedMutation {
  return {
    id: 'id',
    userId: user.id,
    sequenceNumber: 1,
    kind,
    payload,
    createdAt: 0,
    serverErrorCount: 0,
    failureCode: null,
  };
}

function applyToList(listId: string, items: Schemas['ListItem'][], mutations: QueuedMutation[]) {
  return applyPendingMutations(items, mutations, { listId, user });
}

const MUTATIONS = {
  rate: createMutation(setRatingMutation, { title, score: 4 }),
  clearRating: createMutation(clearRatingMutation, { title }),
  markWatched: createMutation(saveListItemMutation, { listId: watchedListId, title, changes: {} }),
  unmarkWatched: createMutation(removeListItemMutation, { listId: watchedListId, title }),
  addToWatchlist: createMutation(saveListItemMutation, { listId: watchlistId, title, changes: {} }),
  removeFromWatchlist: createMutation(removeListItemMutation, { listId: watchlistId, title }),
};

it('puts a rated title first in Watched', () => {
  const items = applyToList(watchedListId, [createListItem()], [MUTATIONS.rate]);

  expect(items[0]).toMatchObject({ titleId: title.id, score: 4 });
});

it.each(['rate', 'markWatched'] as const)('takes a title off the watchlist on %s', (name) => {
  expect(applyToList(watchlistId, [item], [MUTATIONS[name]])).toEqual([]);
});

it('keeps a title in Watched when its rating is cleared', () => {
  expect(applyToList(watchedListId, [item], [MUTATIONS.clearRating])).toEqual([
    { ...item, score: null },
  ]);
});

it('keeps a title in Watched when it goes back on the watchlist', () => {
  expect(applyToList(watchedListId, [item], [MUTATIONS.addToWatchlist])).toEqual([item]);
});

it('clears the rating of a title that is unwatched and watched again', () => {
  const items = applyToList(
    watchedListId,
    [item],
    [MUTATIONS.unmarkWatched, MUTATIONS.markWatched],
  );

  expect(items).toMatchObject([{ score: null }]);
});

it('changes nothing when the same mutations are applied again', () => {
  const listIds = fc.constantFrom(watchedListId, watchlistId);
  const mutationLists = fc.array(fc.constantFrom(...Object.values(MUTATIONS)));

  fc.assert(
    fc.property(listIds, mutationLists, (listId, mutations) => {
      const items = applyToList(listId, [createListItem(), item], mutations);
      expect(applyToList(listId, items, mutations)).toEqual(items);
    }),
    { seed: 1 },
  );
});

describe('a custom list', () => {
  const listId = 'custom-list';
  const first = createListItem();
  const second = createListItem();
  const addition = createMutation(saveListItemMutation, { listId, title, changes: {} });
  const reorder = createMutation(reorderListMutation, {
    listId,
    titleIds: [second.titleId, 'removed-title', first.titleId],
  });

  it('appends an added item', () => {
    expect(applyToList(listId, [first], [addition])).toMatchObject([first, { titleId: title.id }]);
  });

  it('appends the items that a pending order omits', () => {
    expect(applyToList(listId, [item, first, second], [reorder])).toEqual([second, first, item]);
  });

  it('ignores the order of another list', () => {
    expect(applyToList('other-list', [first, second], [reorder])).toEqual([first, second]);
  });

  it('appears once when its creation is applied twice', () => {
    const creation = createMutation(createListMutation, {
      listId,
      fields: { name: 'Favorites', template: 'blank' },
    });

    expect(applyPendingListMutations([], [creation, creation], user)).toMatchObject([
      { id: listId },
    ]);
  });
});
