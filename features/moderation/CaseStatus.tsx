import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { ColorName } from '@/lib/theme/tokens';

import type { CaseSummary } from './queries';

const BADGE_ICON_SIZE = 14;

type BadgeStyle = { icon: IconName; color: ColorName; className: string };

const BADGE_STYLES = {
  spam: { icon: 'megaphone-outline', color: 'info', className: 'bg-info/15' },
  spoiler: { icon: 'film-outline', color: 'violet', className: 'bg-violet/15' },
  abuse: { icon: 'warning-outline', color: 'danger', className: 'bg-danger/15' },
  other: { icon: 'flag-outline', color: 'foreground-muted', className: 'bg-control' },
  hidden: { icon: 'eye-off-outline', color: 'accent', className: 'bg-accent/15' },
} satisfies Record<string, BadgeStyle>;

function Badge({ label, icon, color, className }: BadgeStyle & { label: string }) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${className}`}
    >
      <Icon name={icon} size={BADGE_ICON_SIZE} color={color} />
      <Text variant="metadata" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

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
