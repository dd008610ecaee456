import {
  countBodyCharacters,
  createLocalExcerpt,
  estimateReadingMinutes,
} from '@/features/articles/bodyText';

// The server's publishing test sends the same bodies.
it.each([99, 100, 20_000, 20_001])(
  'counts %i characters with an emoji and a decomposed accent',
  (characterCount) => {
    const bodyHtml = `<h2>🎬e\u0301&amp;</h2><p><b>${'a'.repeat(characterCount - 3)}</b></p>`;

    expect(countBodyCharacters(bodyHtml)).toBe(characterCount);
  },
);

it.each([
  ['an empty paragraph', '<p><br></p>', 0],
  ['repeated spaces', '<p> a&nbsp; <em> b</em> </p>', 3],
  ['a line break', '<p>a <br> b</p>', 2],
  ['list items', '<ul><li>a</li><li>b</li></ul>', 2],
  ['a caption', '<figure><img data-image-id="1"><figcaption>abc</figcaption></figure>', 3],
  ['a title card', '<figure data-title-id="1">Coco</figure>', 0],
  [
    'a link and a spoiler',
    '<p><a href="https://example.com">a</a><span data-spoiler="">b</span></p>',
    2,
  ],
])('counts %s as the server stores it', (_description, bodyHtml, expectedCount) => {
  expect(countBodyCharacters(bodyHtml)).toBe(expectedCount);
});

it.each([
  [0, 1],
  [200, 1],
  [201, 2],
])('estimates %i words at %i minutes', (wordCount, expectedMinutes) => {
  expect(estimateReadingMinutes(`<p>${'word '.repeat(wordCount)}</p>`)).toBe(expectedMinutes);
});

it('leaves spoilers out of a local excerpt', () => {
  const bodyHtml = '<h2>The end</h2><p>He was <span data-spoiler="">a <em>ghost</em></span></p>';

  expect(createLocalExcerpt(bodyHtml)).toBe('The end He was …');
});
