import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ListSort } from './sortListItems';
import type { SystemTemplate } from './systemLists';

export interface ListPreferences {
  layout: 'grid' | 'rows';
  sort: ListSort;
}

const DEFAULT_PREFERENCES: ListPreferences = {
  layout: 'grid',
  sort: { field: 'added', isReversed: false },
};

export const useListPreferencesStore = create<Record<SystemTemplate, ListPreferences>>()(
  persist(() => ({ watched: DEFAULT_PREFERENCES, want: DEFAULT_PREFERENCES }), {
    name: 'platea:listPreferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateListPreferences(
  template: SystemTemplate,
  changes: Partial<ListPreferences>,
): void {
  useListPreferencesStore.setState((state) => ({ [template]: { ...state[template], ...changes } }));
}

export function updateListSort(template: SystemTemplate, changes: Partial<ListSort>): void {
  const { sort } = useListPreferencesStore.getState()[template];
  updateListPreferences(template, { sort: { ...sort, ...changes } });
}
