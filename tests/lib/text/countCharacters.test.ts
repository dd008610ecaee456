import { countCharacters } from '@/lib/text/countCharacters';

it.each([
  { text: '  Roma\n', expected: 4 },
  { text: 'Ame\u0301lie', expected: 6 },
  { text: '🎬🍿', expected: 2 },
  { text: '\u200B \u3164', expected: 0 },
])('counts $expected characters in $text', ({ text, expected }) => {
  expect(countCharacters(text)).toBe(expected);
});
