import { showToast } from '@/components/showToast';
import { useOwnLists } from '@/features/lists/useOwnLists';
import { LIMITS } from '@/lib/api/generated/limits';
import { translate } from '@/lib/i18n/translate';

/** Returns a function that runs `action`, or explains that the user has no room for another list. */
export function useListLimitGuard() {
  const listCount = useOwnLists().data?.filter((list) => !list.isSystem).length ?? 0;

  return (action: () => void): void => {
    if (listCount < LIMITS.customLists.maxCount) action();
    else showToast({ message: translate('lists.errors.list_limit_reached') });
  };
}
