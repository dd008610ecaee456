import { ActivityIndicator, View } from 'react-native';

import { PosterStack } from '@/components/PosterStack';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

export function ProgressStep({ detail }: { detail: Schemas['ImportDetail'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { status, preview, summary, sampleTitles } = detail;
  const heading = t(`imports.statuses.${status}`);

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <View className="w-full max-w-80 grow justify-center gap-4 self-center pb-16">
        <PosterStack titles={sampleTitles} />
        <Text role="heading" variant="subheading" className="text-center">
          {heading}
        </Text>
        {preview ? (
          <View className="gap-2">
            <ProgressBar
              progress={summary.processedTitleCount / Math.max(preview.titleCount, 1)}
              label={heading}
            />
            <Text variant="label" hasTabularDigits className="text-center">
              {t('imports.progress.count', {
                processed: formatNumber(summary.processedTitleCount),
                total: formatNumber(preview.titleCount),
              })}
            </Text>
          </View>
        ) : (
          <ActivityIndicator aria-label={heading} color={COLORS.accent} />
        )}
        <Text color="foreground-muted" className="text-center">
          {t('imports.progress.hint')}
        </Text>
      </View>
    </ScreenLayout>
  );
}
