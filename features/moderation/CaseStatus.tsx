import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { CaseSummary } from './queries';

const BADGE_STYLES = {
  spam: { icon: 'megaphone-outline', color: 'info' },
  spoiler: { icon: 'film-outline', color: 'violet' },
  abuse: { icon: 'warning-outline', color: 'danger' },
  other: { icon: 'flag-outline', color: 'foreground-muted' },
  hidden: { icon: 'eye-off-outline', color: 'accent' },
} as const;

/** The target's type, the case's age and the reasons of its reports. */
export function CaseStatus({ moderationCase }: { moderationCase: CaseSummary }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { targetType, openedAt, reasons, isAutoHidden } = moderationCase;
  const reportCount = reasons.reduce((sum, { count }) => sum + count, 0);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-gap">
        <Text variant="overline" color="foreground-muted">
          {t(`contents.types.${targetType}`)}
        </Text>
        <Text variant="metadata">
          {joinMetadata([
            t('moderation.cases.reportCount', { count: reportCount }),
            openedAt && format.formatRelativeTime(openedAt),
          ])}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {reasons.map(({ reason, count }) => (
          <Badge
            key={reason}
            {...BADGE_STYLES[reason]}
            label={joinMetadata([t(`reports.reasons.${reason}`), format.formatNumber(count)])}
          />
        ))}
        {isAutoHidden && (
          <Badge {...BADGE_STYLES.hidden} label={t('moderation.outcomes.autoHide')} />
        )}
      </View>
    </View>
  );
}
