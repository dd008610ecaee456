import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';

import { CsvFileError } from './CsvFileError.ts';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** In English, Spanish and Portuguese. */
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^mar/,
  /^a[pb]r/,
  /^ma[yi]/,
  /^jun/,
  /^jul/,
  /^(aug|ago)/,
  /^se[pt]/,
  /^o[cu]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
/** A spreadsheet cell without a date format holds the days since `SERIAL_EPOCH`. */
const SERIAL_PATTERN = /^\d{5}$/;
const SERIAL_EPOCH = '1899-12-30T12:00';
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const DAY_AND_MONTH_NAME_PATTERN =
  /^(?:\p{L}+ )?(?<day>\d{1,2}) (?:de )?(?<month>\p{L}+) (?:de )?(?<year>\d{4}|\d{2})$/u;
const MONTH_NAME_AND_DAY_PATTERN = /^(?:\p{L}+ )?(?<month>\p{L}+) (?<day>\d{1,2}) (?<year>\d{4})$/u;
const TIME_PATTERN =
  /(?:^|[T\s])(?<hour>\d{1,2})[:h](?<minute>\d{2})(?::\d{2}(?:\.\d+)?)?\s?(?:(?<period>[ap])\.?\s?m\.?)?\s?(?<offset>Z|UTC|[+-]\d{2}(?::?\d{2})?)?(?=\s|$)/i;
/** As in POSIX: 68 is 2068 and 69 is 1969. */
const MAX_TWO_DIGIT_YEAR_AFTER_2000 = 68;
const HOURS_PER_PERIOD = 12;

function removeTime(text: string): string {
  return text.replace(TIME_PATTERN, '').replace(/,$/, '').trim();
}

function formatDate(yearText = '', monthText = '', dayText = ''): string | null {
  const century = Number(yearText) > MAX_TWO_DIGIT_YEAR_AFTER_2000 ? '19' : '20';
  const year = yearText.padStart(4, century);
  if (!isExists(Number(year), Number(monthText) - 1, Number(dayText))) return null;
  return `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

function parseDateWithMonthName(text: string): string | null {
  const words = text.toLowerCase().replace(/[-/.,\s]+/g, ' ');
  const match = DAY_AND_MONTH_NAME_PATTERN.exec(words) ?? MONTH_NAME_AND_DAY_PATTERN.exec(words);
  const { year, month = '', day } = match?.groups ?? {};
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(month));
  return monthIndex < 0 ? null : formatDate(year, String(monthIndex + 1), day);
}

/** Returns `YYYY-MM-DD`, or null if `text` is not a date. A time of day in `text` is ignored. */
export function parseDate(text: string, order: DateOrder): string | null {
  const dateText = removeTime(text);
  if (SERIAL_PATTERN.test(dateText)) {
    return formatISO(addDays(SERIAL_EPOCH, Number(dateText)), { representation: 'date' });
  }
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(dateText) ?? COMPACT_PATTERN.exec(dateText);
  if (yearFirstMatch) return formatDate(...yearFirstMatch.slice(1));

  const yearLastMatch = YEAR_LAST_PATTERN.exec(dateText);
  if (!yearLastMatch) return parseDateWithMonthName(dateText);
  const [, first, second, year] = yearLastMatch;
  return order === 'day-first' ? formatDate(year, second, first) : formatDate(year, first, second);
}

/** Returns the time of day in `text` as `HH:mm`, with its UTC offset if it states one. */
export function parseTime(text: string): { time: string; utcOffset: string | null } | null {
  const { hour, minute, period, offset } = TIME_PATTERN.exec(text)?.groups ?? {};
  if (!hour || !minute) return null;

  const periodStart = period?.toLowerCase() === 'p' ? HOURS_PER_PERIOD : 0;
  const hourOfDay = period ? (Number(hour) % HOURS_PER_PERIOD) + periodStart : Number(hour);
  const time = `${String(hourOfDay).padStart(2, '0')}:${minute}`;
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) return null;
  return { time, utcOffset: offset?.replace(/Z|UTC/i, '+00:00') ?? null };
}

/**
 * Settles day and month order for a whole file from the dates that are valid in only one order.
 * Throws if a date such as 01/02/2027 depends on the order and the other dates do not settle it.
 */
export function detectDateOrder(dates: { lineNumber: number; text: string }[]): DateOrder {
  const readings = dates.map((date) => ({
    ...date,
    dayFirst: parseDate(date.text, 'day-first'),
    monthFirst: parseDate(date.text, 'month-first'),
  }));
  const hasDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  const ambiguousDate = readings.find(
    ({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst,
  );

  if (ambiguousDate && hasDayFirst === hasMonthFirst) {
    const { lineNumber, text, dayFirst, monthFirst } = ambiguousDate;
    throw new CsvFileError(
      'ambiguous_dates',
      `line ${lineNumber}: date=${text} can be ${dayFirst} or ${monthFirst}. Write dates as YYYY-MM-DD.`,
    );
  }
  return hasMonthFirst ? 'month-first' : 'day-first';
}
