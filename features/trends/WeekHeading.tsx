import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface WeekHeadingProps {
  /** Newest first. */
  weeks: string[];
  weekOf: string;
  onSelect: (weekOf: string) => void;
}

export function WeekHeading({ weeks, weekOf, onSelect }: WeekHeadingProps) {
  const { t } = useTranslation();
  const { formatMonthAndDay } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getWeekLabel = (week: string) => t('trends.weekOf', { date: formatMonthAndDay(week) });

  return (
    <View className="pb-2 pt-1">
      <Touchable
        accessibilityHint={t('trends.chooseWeek')}
        className="min-h-touch max-w-full flex-row items-center gap-1.5 self-start py-gap"
        onPress={() => setIsPickerOpen(true)}
      >
        <Text variant="overline" className="shrink">
          {getWeekLabel(weekOf)}
        </Text>
        <Icon name="chevron-down" size={14} color="accent" />
      </Touchable>
      <Text role="heading" variant="subheading" className="-mt-2">
        {t(weekOf === weeks[0] ? 'trends.heading' : 'trends.pastHeading')}
      </Text>
      {isPickerOpen && (
        <OptionSheet
          title={t('trends.chooseWeek')}
          options={weeks.map((week) => ({ value: week, label: getWeekLabel(week) }))}
          value={weekOf}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
