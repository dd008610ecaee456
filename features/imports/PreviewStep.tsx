import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { PageHeading } from '@/components/PageHeading';
import { PosterCarousel } from '@/components/PosterCarousel';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { confirmImport, updateImportOptions } from './actions';
import { CountTable } from './CountTable';
import { DiscardImportButton } from './DiscardImportButton';
import { HistoryCounts } from './HistoryCounts';
import { NoticesLink } from './NoticesLink';

const TARGET_LISTS = ['watched', 'want'] as const;

interface PreviewStepProps {
  detail: Schemas['ImportDetail'];
  preview: Schemas['ImportPreview'];
}

function TargetListChips({ detail, preview }: PreviewStepProps) {
  const { t } = useTranslation();
  const update = useOnlineMutation({
    mutationFn: (options: Schemas['ImportOptions']) => updateImportOptions(detail.id, options),
  });

  return (
    <View>
      <Text variant="label" color="foreground-muted">
        {t('imports.preview.targetList')}
      </Text>
      <ChipRow>
        {TARGET_LISTS.map((targetList) => (
          <FilterChip
            key={targetList}
            label={t(`lists.${targetList}.name`)}
            isSelected={targetList === preview.targetList}
            onPress={() => update.mutate({ targetList })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function PreviewStep({ detail, preview }: PreviewStepProps) {
  const { t } = useTranslation();
  const confirmation = useOnlineMutation({ mutationFn: () => confirmImport(detail.id) });
  const { titleCount, newTitleCount, ambiguousTitleCount, episodeCount } = preview;

  const footer = (
    <>
      <Button
        label={t('imports.preview.confirm', { count: titleCount })}
        isLoading={confirmation.isPending}
        onPress={() => confirmation.mutate()}
      />
      <DiscardImportButton importId={detail.id} variant="ghost" />
    </>
  );

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />} footer={footer}>
      <View className="gap-gap">
        <PageHeading title={t('imports.statuses.preview')} subtitle={detail.fileName} />
        <HistoryCounts preview={preview} />
        {preview.targetList && <TargetListChips detail={detail} preview={preview} />}
        {detail.sampleTitles.length > 0 && <PosterCarousel titles={detail.sampleTitles} />}
        <CountTable
          title={t('imports.preview.titles')}
          rows={[
            {
              label: t('imports.preview.matched'),
              count: titleCount - newTitleCount - ambiguousTitleCount,
            },
            { label: t('imports.preview.new'), count: newTitleCount },
            { label: t('imports.preview.ambiguous'), count: ambiguousTitleCount },
            { label: t('imports.skippedEpisodes'), count: episodeCount },
          ]}
        />
        <NoticesLink detail={detail} />
        <Text variant="metadata">{t('imports.preview.rules')}</Text>
      </View>
    </ScreenLayout>
  );
}
