import type { Schemas } from '@/lib/api/types';

import type { App } from './appModules';

/** A user's lists and ratings, without the order of items. */
export interface Library {
  scoresByTitleId: Map<string, number>;
  listsById: Map<string, { description: string; notesByTitleId: Map<string, string> }>;
}

export interface EditArguments {
  user: Schemas['CurrentUser'];
  title: Schemas['TitleSummary'];
  /** A system list or a custom list. */
  listId: string;
  customListId: string;
  newListId: string;
  score: number;
  text: string;
}

/** An edit as the app queues it, and its effect if edits applied one by one in the order made. */
interface Edit {
  enqueueOnDevice: (app: App, values: EditArguments) => Promise<void>;
  applyToModel: (library: Library, values: EditArguments) => void;
}

function saveItem(library: Library, { user, title, listId }: EditArguments, note?: string): void {
  const notes = library.listsById.get(listId)?.notesByTitleId;
  notes?.set(title.id, note ?? notes.get(title.id) ?? '');
  if (listId === user.watchedListId) {
    library.listsById.get(user.watchlistId)?.notesByTitleId.delete(title.id);
  }
}

export const EDITS = {
  setRating: {
    enqueueOnDevice: (app, { title, score }) =>
      app.enqueueMutation(app.setRatingMutation, { title, score }),
    applyToModel(library, values) {
      library.scoresByTitleId.set(values.title.id, values.score);
      saveItem(library, { ...values, listId: values.user.watchedListId });
    },
  },
  clearRating: {
    enqueueOnDevice: (app, { title }) => app.enqueueMutation(app.clearRatingMutation, { title }),
    applyToModel: (library, { title }) => library.scoresByTitleId.delete(title.id),
  },
  addItem: {
    enqueueOnDevice: (app, { listId, title }) =>
      app.enqueueMutation(app.saveListItemMutation, { listId, title, changes: {} }),
    applyToModel: (library, values) => saveItem(library, values),
  },
  setNote: {
    enqueueOnDevice: (app, { listId, title, text }) =>
      app.enqueueMutation(app.saveListItemMutation, { listId, title, changes: { note: text } }),
    applyToModel: (library, values) => saveItem(library, values, values.text),
  },
  removeItem: {
    enqueueOnDevice: (app, { listId, title }) =>
      app.enqueueMutation(app.removeListItemMutation, { listId, title }),
    applyToModel(library, { user, listId, title }) {
      library.listsById.get(listId)?.notesByTitleId.delete(title.id);
      if (listId === user.watchedListId) library.scoresByTitleId.delete(title.id);
    },
  },
  moveItemToTop: {
    enqueueOnDevice: (app, { customListId: listId, title }) =>
      app.enqueueMutation(app.reorderListMutation, { listId, titleIds: [title.id] }),
    applyToModel: () => {},
  },
  createList: {
    enqueueOnDevice: (app, { newListId: listId, text }) =>
      app.enqueueMutation(app.createListMutation, {
        listId,
        fields: { name: text, template: 'blank' },
      }),
    applyToModel: (library, { newListId }) =>
      library.listsById.set(newListId, { description: '', notesByTitleId: new Map() }),
  },
  setDescription: {
    enqueueOnDevice: (app, { customListId: listId, text }) =>
      app.enqueueMutation(app.updateListMutation, { listId, changes: { description: text } }),
    applyToModel(library, { customListId, text }) {
      const list = library.listsById.get(customListId);
      if (list) list.description = text;
    },
  },
  deleteList: {
    enqueueOnDevice: (app, { customListId: listId }) =>
      app.enqueueMutation(app.deleteListMutation, { listId }),
    applyToModel: (library, { customListId }) => library.listsById.delete(customListId),
  },
} satisfies Record<string, Edit>;

export function convertToLibrary(lists: Awaited<ReturnType<App['refetchLists']>>): Library {
  const library: Library = { scoresByTitleId: new Map(), listsById: new Map() };
  for (const { id, description, items } of lists) {
    const notesByTitleId = new Map(items.map(({ titleId, note }) => [titleId, note]));
    library.listsById.set(id, { description, notesByTitleId });
    for (const { titleId, score } of items) {
      if (score !== null) library.scoresByTitleId.set(titleId, score);
    }
  }
  return library;
}
