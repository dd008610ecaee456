import type { formats as source } from '../en-US/formats';
import type { Translation } from '../Translation';

export const formats: Translation<typeof source> = {
  thousands: '%{value} mil',
  millions: '%{value} M',
  runtime: {
    minutes: '%{minutes} min',
    hours: '%{hours} h',
    hoursAndMinutes: '%{hours} h %{minutes} min',
  },
  relativeTime: {
    now: 'ahora',
    minutes: 'hace %{count} min',
    hours: 'hace %{count} h',
    days: 'hace %{count} d',
  },
  distance: { kilometers: '%{value} km', miles: '%{value} mi' },
};
