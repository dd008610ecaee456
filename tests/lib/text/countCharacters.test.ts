import { countCharacters } from '@/lib/text/countCharacters';

it.each([
  { text: '  Roma\n', expected: 4 },
  { text: 'Ame\u0301lie', expected: 6 },
  { text: '🎬🍿', expected: 2 },
])('counts $expected characters in $text', ({ text, expected }) => {
  expect(countCharacters(text)).toBe(expected);
});
