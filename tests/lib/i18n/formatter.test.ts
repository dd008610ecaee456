import { getFormatter } from '@/lib/i18n/formatter';

const english = getFormatter('en-US');
const portuguese = getFormatter('pt-BR');

it('writes a score with the decimal separator of the locale', () => {
  expect([english.formatScore(4), portuguese.formatScore(3.5)]).toEqual(['4.0', '3,5']);
});

it.each([
  [999, '999'],
  [1_240, '1.2K'],
  [999_949, '999.9K'],
  [999_950, '1M'],
])('abbreviates %d as %s', (value, expectedText) => {
  expect(english.formatCompactNumber(value)).toBe(expectedText);
});

it('keeps the day of a calendar date west of UTC', () => {
  expect(english.formatCalendarDate('2026-07-20')).toBe('Jul 20, 2026');
});

it.each([
  [45, '45m'],
  [120, '2h'],
  [130, '2h 10m'],
])('writes a runtime of %d minutes as %s', (minutes, expectedText) => {
  expect(english.formatRuntime(minutes)).toBe(expectedText);
});

it.each([
  ['2026-07-20T15:05:00Z', 'agora'],
  ['2026-07-20T14:01:00Z', 'há 59 min'],
  ['2026-07-20T14:00:00Z', 'há 1 h'],
  ['2026-07-14T14:00:00Z', 'há 6 d'],
  ['2026-07-13T15:00:00Z', '13 de jul. de 2026'],
])('writes %s as "%s" at 15:00 UTC on 20 July', (instant, expectedText) => {
  expect(portuguese.formatRelativeTime(instant, '2026-07-20T15:00:00Z')).toBe(expectedText);
});

it('sorts accented letters with their base letter', () => {
  expect(['Zama', 'Água', 'bacurau'].sort(portuguese.compareText)).toEqual([
    'Água',
    'bacurau',
    'Zama',
  ]);
});
