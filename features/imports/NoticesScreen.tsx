import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { joinMetadata } from '@/components/joinMetadata';
import { PagedList } from '@/components/PagedList';
import { PageHeading } from '@/components/PageHeading';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { NothingPendingView } from './NothingPendingView';
import { getNoticesQueryOptions } from './queries';

type ImportNotice = Schemas['ImportNotice'];

const LIMITS_BY_CODE: Partial<Record<ImportNotice['code'], number>> = {
  note_shortened: LIMITS.listNote.maxLength,
  description_shortened: LIMITS.listDescription.maxLength,
  review_too_long: LIMITS.reviewBody.maxLength,
  list_full: LIMITS.listItems.maxCount,
  list_limit_reached: LIMITS.customLists.maxCount,
};

function NoticeRow({ notice }: { notice: ImportNotice }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { code, subject, value, fileName, lineNumber } = notice;
  const isSkipped = notice.skippedRowCount > 0 || code === 'unreadable_file';
  const lineLabel = lineNumber === null ? null : t('imports.notices.line', { lineNumber });

  return (
    <View accessible className="flex-row gap-3.5 py-3.5">
      <Icon
        name={isSkipped ? 'close-circle-outline' : 'information-circle-outline'}
        color={isSkipped ? 'danger' : 'accent'}
      />
      <View className="flex-1 gap-0.5">
        {subject ? <Text variant="rowTitle">{subject}</Text> : null}
        <Text color="foreground-muted">
          {t(`imports.notices.codes.${code}`, {
            value: value ?? '',
            limit: formatNumber(LIMITS_BY_CODE[code] ?? 0),
          })}
        </Text>
        {fileName ? <Text variant="metadata">{joinMetadata([fileName, lineLabel])}</Text> : null}
      </View>
    </View>
  );
}

export function NoticesScreen({ importId }: { importId: string }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getNoticesQueryOptions(importId));

  return (
    <ScreenLayout header={<ScreenHeader />}>
      <PagedList
        query={query}
        ListHeaderComponent={
          <PageHeading
            title={t('imports.notices.heading')}
            subtitle={t('imports.notices.subtitle')}
          />
        }
        ItemSeparatorComponent={Divider}
        keyExtractor={(notice) => String(notice.position)}
        renderItem={({ item }) => <NoticeRow notice={item} />}
        skeleton={<RowListSkeleton image={null} />}
        emptyView={<NothingPendingView />}
      />
    </ScreenLayout>
  );
}
