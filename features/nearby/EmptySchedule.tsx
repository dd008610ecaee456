import type { ReactNode } from 'react';

import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { NoListingsView } from './NoListingsView';
import type { DaySchedule } from './useDaySchedule';

type EmptyScheduleProps = { schedule: DaySchedule; skeleton: ReactNode };

/** Every state of a schedule that has no theater to show. */
export function EmptySchedule({ schedule, skeleton }: EmptyScheduleProps) {
  const { t } = useTranslation();

  return (
    <QueryView query={schedule.query} skeleton={skeleton}>
      {({ date }) =>
        date === null ? (
          <NoListingsView tab="theaters" nearestCity={schedule.nearestCity} />
        ) : (
          <EmptyView
            icon="moon-outline"
            title={t('nearby.dayOverTitle')}
            message={t('nearby.dayOverMessage')}
          />
        )
      }
    </QueryView>
  );
}
