import { minutesInDay, minutesInHour, daysInWeek } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';

import { getRegionalLanguageTag, type Locale } from './locales';
import { memoizeByLocale } from './memoizeByLocale';
import { getTranslator } from './translate';

const THOUSAND = 1_000;
const MILLION = 1_000_000;
/** The smallest value that would round to "1,000K" at one fraction digit. */
const MIN_COMPACT_MILLIONS = 999_950;
const KILOMETERS_PER_MILE = 1.609344;

/** A `Date`, an ISO 8601 timestamp or epoch milliseconds. */
type Instant = Date | string | number;

function createFormatter(locale: Locale) {
  const t = getTranslator(locale);
  const languageTag = getRegionalLanguageTag(locale);
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const scoreFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const dateFormat = new Intl.DateTimeFormat(languageTag, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const monthAndDayFormat = new Intl.DateTimeFormat(languageTag, { month: 'long', day: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  const collator = new Intl.Collator(languageTag, { sensitivity: 'base', numeric: true });

  /** Groups digits and keeps at most one fraction digit: 1,204 or 3.5. */
  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  function formatCompactNumber(value: number): string {
    if (value >= MIN_COMPACT_MILLIONS) {
      return t('formats.millions', { value: formatNumber(value / MILLION) });
    }
    if (value >= THOUSAND) {
      return t('formats.thousands', { value: formatNumber(value / THOUSAND) });
    }
    return formatNumber(value);
  }

  /** Always shows one fraction digit: 4.0. */
  function formatScore(score: number): string {
    return scoreFormat.format(score);
  }

  /** Formats `YYYY-MM-DD`. `parseISO` reads it as local midnight, where `new Date` reads UTC. */
  function formatCalendarDate(calendarDate: string): string {
    return dateFormat.format(parseISO(calendarDate));
  }

  /** Formats `YYYY-MM-DD` without its year: January 4. */
  function formatMonthAndDay(calendarDate: string): string {
    return monthAndDayFormat.format(parseISO(calendarDate));
  }

  function formatDate(instant: Instant): string {
    return dateFormat.format(new Date(instant));
  }

  function formatTime(instant: Instant): string {
    return timeFormat.format(new Date(instant));
  }

  /** Gives the elapsed time for the last week and the date for anything older. */
  function formatRelativeTime(instant: Instant, now: Instant = Date.now()): string {
    const minutes = differenceInMinutes(now, instant);
    if (minutes < 1) {
      return t('formats.relativeTime.now');
    }
    if (minutes < minutesInHour) {
      return t('formats.relativeTime.minutes', { count: minutes });
    }
    if (minutes < minutesInDay) {
      return t('formats.relativeTime.hours', { count: Math.floor(minutes / minutesInHour) });
    }
    if (minutes < minutesInDay * daysInWeek) {
      return t('formats.relativeTime.days', { count: Math.floor(minutes / minutesInDay) });
    }
    return formatDate(instant);
  }

  function formatRuntime(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / minutesInHour);
    const minutes = totalMinutes % minutesInHour;
    if (hours === 0) {
      return t('formats.runtime.minutes', { minutes });
    }
    if (minutes === 0) {
      return t('formats.runtime.hours', { hours });
    }
    return t('formats.runtime.hoursAndMinutes', { hours, minutes });
  }

  function formatDistance(kilometers: number): string {
    const { measurementSystem } = getLocales()[0];
    if (measurementSystem === 'us' || measurementSystem === 'uk') {
      return t('formats.distance.miles', { value: formatNumber(kilometers / KILOMETERS_PER_MILE) });
    }
    return t('formats.distance.kilometers', { value: formatNumber(kilometers) });
  }

  /** Orders alphabetically, ignoring case and accents and comparing digits by value. */
  function compareText(left: string, right: string): number {
    return collator.compare(left, right);
  }

  return {
    formatNumber,
    formatCompactNumber,
    formatScore,
    formatCalendarDate,
    formatMonthAndDay,
    formatDate,
    formatTime,
    formatRelativeTime,
    formatRuntime,
    formatDistance,
    compareText,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

export const getFormatter = memoizeByLocale(createFormatter);
