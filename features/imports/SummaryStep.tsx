import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { MenuRow } from '@/components/MenuRow';
import { PageHeading } from '@/components/PageHeading';
import { resetNavigation } from '@/components/resetNavigation';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CountTable } from './CountTable';
import { HistoryCounts } from './HistoryCounts';
import { NoticesLink } from './NoticesLink';
import { PublishReviewsRow } from './PublishReviewsRow';

interface SummaryStepProps {
  detail: Schemas['ImportDetail'];
  preview: Schemas['ImportPreview'];
}

function SummaryActions({ detail, preview }: SummaryStepProps) {
  const { t } = useTranslation();
  const { ambiguousTitleCount, diaryTitleCount, publishableReviewCount } = detail.summary;

  return (
    <View>
      {ambiguousTitleCount > 0 && (
        <MenuRow
          icon="help-circle-outline"
          label={t('imports.ambiguous.link', { count: ambiguousTitleCount })}
          description={t('imports.ambiguous.hint')}
          onPress={() => router.push(`/import/${detail.id}/matches`)}
        />
      )}
      {diaryTitleCount > 0 && (
        <MenuRow
          icon="calendar-outline"
          label={t('imports.diary.link', { count: diaryTitleCount })}
          description={t('imports.diary.hint')}
          onPress={() => router.push(`/import/${detail.id}/diary`)}
        />
      )}
      {publishableReviewCount > 0 && (
        <PublishReviewsRow importId={detail.id} count={publishableReviewCount} />
      )}
      {preview.reviewCount > 0 && (
        <MenuRow
          icon="document-text-outline"
          label={t('imports.reviews.openDrafts')}
          onPress={() => router.push('/my-articles')}
        />
      )}
      <NoticesLink detail={detail} />
    </View>
  );
}

export function SummaryStep({ detail, preview }: SummaryStepProps) {
  const { t } = useTranslation();
  const { summary } = detail;

  return (
    <ScreenLayout
      isScrollable
      header={<ScreenHeader />}
      footer={
        <Button label={t('imports.summary.openLists')} onPress={() => resetNavigation('/lists')} />
      }
    >
      <View className="gap-gap">
        <PageHeading title={t('imports.statuses.completed')} subtitle={detail.fileName} />
        <HistoryCounts preview={preview} />
        <SummaryActions detail={detail} preview={preview} />
        <CountTable
          title={t('imports.summary.rows', { count: preview.rowCount })}
          rows={[
            { label: t('imports.summary.imported'), count: summary.importedRowCount },
            { label: t('imports.summary.pending'), count: summary.pendingRowCount },
            { label: t('imports.skippedEpisodes'), count: preview.episodeCount },
            { label: t('imports.summary.skipped'), count: summary.skippedRowCount },
          ]}
        />
      </View>
    </ScreenLayout>
  );
}
