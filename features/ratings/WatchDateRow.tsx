import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfYesterday } from 'date-fns/startOfYesterday';
import { useState } from 'react';
import { View } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import { MenuRow } from '@/components/MenuRow';
import type { Schemas } from '@/lib/api/types';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { setWatchDate } from './actions';
import { useTitleState } from './useTitleState';

/** Setting a date also marks the title as watched. */
export function WatchDateRow({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { DatePicker } = useDeviceAdapters();
  const { watchedItem, watchlistItem } = useTitleState(title.id);
  const [mode, setMode] = useState<'collapsed' | 'shortcuts' | 'calendar'>('collapsed');
  const watchedOn = watchedItem?.watchedOn;

  function saveDate(date: Date | null) {
    const calendarDate = date && formatISO(date, { representation: 'date' });
    setWatchDate(title, calendarDate, watchedItem ? watchlistItem : null);
  }

  function selectShortcut(date: Date | null) {
    saveDate(date);
    setMode('collapsed');
  }

  return (
    <View>
      <MenuRow
        icon="calendar-outline"
        label={t('ratings.watchDate.label')}
        value={watchedOn ? format.formatCalendarDate(watchedOn) : t('ratings.watchDate.optional')}
        aria-expanded={mode !== 'collapsed'}
        onPress={() => setMode(mode === 'collapsed' ? 'shortcuts' : 'collapsed')}
      />
      {mode !== 'collapsed' && (
        <View className="flex-row flex-wrap gap-x-2">
          <FilterChip
            label={t('ratings.watchDate.today')}
            onPress={() => selectShortcut(startOfToday())}
          />
          <FilterChip
            label={t('ratings.watchDate.yesterday')}
            onPress={() => selectShortcut(startOfYesterday())}
          />
          <FilterChip label={t('ratings.watchDate.otherDay')} onPress={() => setMode('calendar')} />
          {watchedOn ? (
            <FilterChip
              label={t('ratings.watchDate.remove')}
              onPress={() => selectShortcut(null)}
            />
          ) : null}
        </View>
      )}
      {mode === 'calendar' && (
        <DatePicker
          value={watchedOn ? parseISO(watchedOn) : startOfToday()}
          maximumDate={new Date()}
          accessibilityLabel={t('ratings.watchDate.label')}
          onChange={saveDate}
          onDismiss={() => setMode('shortcuts')}
        />
      )}
    </View>
  );
}
