// The server sends wall-clock times. Reading and formatting them as UTC keeps the phone's own time
// zone out of the result.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getRegionalLanguageTag, type Locale } from '@/lib/i18n/locales';
import { useLocale } from '@/lib/i18n/localeStore';
import { memoizeByLocale } from '@/lib/i18n/memoizeByLocale';
import { getTranslator } from '@/lib/i18n/translate';

interface Listing {
  startsAt: string;
  localStartsAt: string;
}

function getDatePart(isoTime: string): string {
  return isoTime.slice(0, 'YYYY-MM-DD'.length);
}

export function getLocalDate(now: number, utcOffsetMinutes: number): string {
  return getDatePart(new Date(now + utcOffsetMinutes * millisecondsInMinute).toISOString());
}

function createLocalTimeFormatter(locale: Locale) {
  const t = getTranslator(locale);
  const languageTag = getRegionalLanguageTag(locale);
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  const weekdayFormat = new Intl.DateTimeFormat(languageTag, { weekday: 'short', timeZone: 'UTC' });

  function formatStartTime({ localStartsAt }: Listing): string {
    return timeFormat.format(new Date(`${localStartsAt}Z`));
  }

  /** Gives "Today", "Tomorrow" or "Sat 9". */
  function formatDay(calendarDate: string, today: string): string {
    const date = new Date(calendarDate);
    if (calendarDate === today) return t('nearby.today');
    if (date.getTime() - Date.parse(today) === millisecondsInDay) return t('nearby.tomorrow');
    const weekday = weekdayFormat.format(date).replace('.', '');
    return t('nearby.weekdayAndDay', {
      weekday: weekday.charAt(0).toUpperCase() + weekday.slice(1),
      day: date.getUTCDate(),
    });
  }

  function formatStartDay({ startsAt, localStartsAt }: Listing, now: number): string {
    const utcOffsetMs = Date.parse(`${localStartsAt}Z`) - Date.parse(startsAt);
    return formatDay(
      getDatePart(localStartsAt),
      getLocalDate(now, utcOffsetMs / millisecondsInMinute),
    );
  }

  return { formatStartTime, formatDay, formatStartDay };
}

const getLocalTimeFormatter = memoizeByLocale(createLocalTimeFormatter);

export function useLocalTimeFormatter() {
  return getLocalTimeFormatter(useLocale());
}
