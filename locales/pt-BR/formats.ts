import type { formats as source } from '../en-US/formats';
import type { Translation } from '../Translation';

export const formats: Translation<typeof source> = {
  thousands: '%{value} mil',
  millions: '%{value} mi',
  runtime: {
    minutes: '%{minutes} min',
    hours: '%{hours}h',
    hoursAndMinutes: '%{hours}h %{minutes}min',
  },
  relativeTime: {
    now: 'agora',
    minutes: 'há %{count} min',
    hours: 'há %{count} h',
    days: 'há %{count} d',
  },
  distance: { kilometers: '%{value} km', miles: '%{value} mi' },
};
