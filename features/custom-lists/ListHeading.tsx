import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { PageHeading } from '@/components/PageHeading';
import { ProgressRow } from '@/components/ProgressRow';
import { Text } from '@/components/Text';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { getListName } from '@/features/lists/systemLists';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getTargetCount } from './templates';
import { useTemplateLabel } from './useTemplateLabel';

interface ListHeadingProps {
  list: Schemas['List'];
  /** Null when it is unknown, as for a visitor. */
  watchedCount: number | null;
}

export function ListHeading({ list, watchedCount }: ListHeadingProps) {
  const { t } = useTranslation();
  const { itemCount } = list;
  const targetCount = getTargetCount(list);
  const isBelowTarget = targetCount !== null && itemCount < targetCount;
  const labelClassName = isBelowTarget ? 'min-w-28' : '';
  const overline = joinMetadata([
    useTemplateLabel(list),
    t('lists.titleCount', { count: itemCount }),
    list.isPublic ? null : t('lists.private'),
  ]);

  return (
    <View className="pb-2.5">
      <HiddenNotice content={list} className="mb-gap" />
      <PageHeading overline={overline} title={getListName(list, t)} />
      <View className="gap-1">
        {list.description !== '' && (
          <Text color="foreground-muted" className="pb-1.5">
            {list.description}
          </Text>
        )}
        {isBelowTarget && (
          <ProgressRow
            labelClassName={labelClassName}
            color="accent"
            progress={itemCount / targetCount}
            label={t('customLists.rankedProgress', {
              value: itemCount,
              total: targetCount,
            })}
          />
        )}
        {watchedCount !== null && itemCount > 0 && (
          <ProgressRow
            labelClassName={labelClassName}
            color="success"
            progress={watchedCount / itemCount}
            label={t('customLists.watchedProgress', { value: watchedCount, total: itemCount })}
          />
        )}
      </View>
    </View>
  );
}
