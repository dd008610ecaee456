import type { Schemas } from '@/lib/api/types';
import type { Translator } from '@/lib/i18n/messages';

import { getListName } from './systemLists';

export function getShareMessage(list: Schemas['List'], t: Translator): string {
  return t('lists.sharing.message', { list: getListName(list, t), name: list.author.displayName });
}
