import type { TitleReference } from '../added-titles/schemas.ts';
import type { NewList } from '../lists/schemas.ts';
import type { NewNotice, TargetList } from './schemas.ts';

export interface EntryReference extends TitleReference {
  /** Set in Platea's own export. Another server may not know it. */
  titleId?: string;
}

/** Every date in this module is `YYYY-MM-DD`, and is absent if the file has none. */
export interface ItemActivity {
  position: number;
  addedOn?: string;
  /** The latest date on which the file shows the title in the list. */
  editedOn?: string;
  watchedOn?: string;
  note?: string;
}

export interface TitleActivity {
  watched?: ItemActivity;
  watchlist?: ItemActivity;
  itemsByListId: Record<string, ItemActivity>;
  rating?: { halfStars: number; editedOn?: string };
  review?: { body: string; spoiler: boolean; editedOn?: string };
}

/** What all files of an upload say about one film. */
export interface HistoryEntry {
  reference: EntryReference;
  activity: TitleActivity;
  rowCount: number;
  /** Above 0 if only the diary lists the film as watched; `watched` and `rating` are then withheld. */
  offeredRowCount: number;
}

export interface HistoryList {
  listId: string;
  fields: NewList;
  rowCount: number;
}

export interface History {
  entries: HistoryEntry[];
  lists: HistoryList[];
  notices: NewNotice[];
  rowCount: number;
  episodeCount: number;
  targetList: TargetList | null;
}
