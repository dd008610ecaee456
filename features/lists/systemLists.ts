import type { Schemas } from '@/lib/api/types';
import type { Translator } from '@/lib/i18n/messages';

export const SYSTEM_LISTS = {
  watched: {
    idField: 'watchedListId',
    href: '/lists/watched',
    icon: 'checkmark-circle',
    color: 'success',
    sortFields: ['added', 'watchDate', 'name', 'year', 'score', 'average'],
  },
  want: {
    idField: 'watchlistId',
    href: '/lists/watchlist',
    icon: 'bookmark',
    color: 'info',
    sortFields: ['added', 'name', 'year', 'score', 'average'],
  },
} as const;

export type SystemTemplate = keyof typeof SYSTEM_LISTS;

export function isSystemTemplate(template: Schemas['ListTemplate']): template is SystemTemplate {
  return template in SYSTEM_LISTS;
}

export function isSystemListId(
  listId: string,
  user: Pick<Schemas['CurrentUser'], 'watchedListId' | 'watchlistId'> | null,
): boolean {
  return listId === user?.watchedListId || listId === user?.watchlistId;
}

export function getListName(list: Schemas['List'], t: Translator): string {
  return isSystemTemplate(list.template) ? t(`lists.${list.template}.name`) : list.name;
}
