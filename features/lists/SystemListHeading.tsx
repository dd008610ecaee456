import { memo } from 'react';
import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { PageHeading } from '@/components/PageHeading';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ListSharingButton } from './ListSharingButton';
import type { SystemTemplate } from './systemLists';
import { useOwnList } from './useOwnLists';

interface SystemListHeadingProps {
  listId: string;
  template: SystemTemplate;
  items: Schemas['ListItem'][];
}

function countWatchedThisYear(items: Schemas['ListItem'][]): number {
  const currentYear = String(new Date().getFullYear());
  return items.filter((item) => item.watchedOn?.startsWith(currentYear)).length;
}

export const SystemListHeading = memo(function SystemListHeading({
  listId,
  template,
  items,
}: SystemListHeadingProps) {
  const { t } = useTranslation();
  const list = useOwnList(listId);
  const thisYearCount = countWatchedThisYear(items);
  const subtitle = joinMetadata([
    t('lists.titleCount', { count: items.length }),
    thisYearCount > 0 ? t('lists.thisYearCount', { count: thisYearCount }) : null,
  ]);

  return (
    <>
      {list && <HiddenNotice content={list} className="mb-gap" />}
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <PageHeading title={t(`lists.${template}.name`)} subtitle={subtitle} />
        </View>
        <ListSharingButton listId={listId} />
      </View>
    </>
  );
});
