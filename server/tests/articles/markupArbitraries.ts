import fc from 'fast-check';

export const SAMPLE_ID = '3f0c1c9e-5b7a-4d55-9a43-0d6a1f3b8c21';

const PROSE_TAGS =
  'p div h1 h2 h3 blockquote ul ol li b strong i em u s strike a span font td pre figure figcaption o:p'.split(
    ' ',
  );
const NON_PROSE_TAGS =
  'script style iframe svg math textarea template noscript form xmp br img'.split(' ');
const ATTRIBUTES = [
  '',
  ' data-spoiler=""',
  ' href="https://example.com/a b?c=1&amp;d=\'2\'"',
  ' href="HTTP://EXAMPLE.COM"',
  ' href=" jav&#x09;ascript:run()"',
  ' href="data:text/html,a"',
  ' href="/relative"',
  ' onclick="run()"',
  ' style="color: red" class="a" id="b"',
];
const TEXTLESS_MARKUP = [
  '<br>',
  '<hr>',
  '<!-- comment -->',
  '<script>run()</script>',
  '<style>p { color: red }</style>',
  '<img src="a" onerror="run()">',
  `<img data-image-id="${SAMPLE_ID}" src="a">`,
  `<figure data-title-id="${SAMPLE_ID}"></figure>`,
];
const SYNTAX_FRAGMENTS = [
  '<',
  '>',
  '</',
  '/>',
  '"',
  '&',
  '&#0;',
  '&#13;',
  '&lt',
  '<!--',
  '<![CDATA[',
  '<a href="',
];

const textArbitrary = fc.oneof(
  fc.constantFrom(
    'word',
    ' ',
    '\n',
    '\u00A0',
    '\u2003',
    'e',
    '\u0301',
    '\u0338',
    '🎬',
    '<b>',
    '&amp;',
  ),
  fc.string({ unit: 'grapheme', maxLength: 5 }),
);

const textNodeArbitrary = textArbitrary.map((text) => ({
  html: text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
  text,
}));

function concatenateNodes(nodes) {
  return {
    html: nodes.map((node) => node.html).join(''),
    text: nodes.map((node) => node.text).join(''),
  };
}

/** Balanced markup, with the text that it shows. */
export const documentArbitrary = fc.letrec((tie) => ({
  nodes: fc.array(tie('node'), { maxLength: 6 }).map(concatenateNodes),
  node: fc.oneof(
    { maxDepth: 4 },
    textNodeArbitrary,
    fc.constantFrom(...TEXTLESS_MARKUP).map((html) => ({ html, text: '' })),
    { arbitrary: tie('element'), weight: 2 },
  ),
  element: fc
    .tuple(fc.constantFrom(...PROSE_TAGS), fc.constantFrom(...ATTRIBUTES), tie('nodes'))
    .map(([tag, attributes, { html, text }]) => ({
      html: `<${tag}${attributes}>${html}</${tag}>`,
      text,
    })),
})).nodes;

const tagArbitrary = fc.constantFrom(...PROSE_TAGS, ...NON_PROSE_TAGS);

/** Unbalanced tags mixed with text and broken syntax. */
export const tagSoupArbitrary = fc
  .array(
    fc.oneof(
      textArbitrary,
      fc
        .tuple(tagArbitrary, fc.constantFrom(...ATTRIBUTES))
        .map(([tag, attributes]) => `<${tag}${attributes}>`),
      tagArbitrary.map((tag) => `</${tag}>`),
      fc.constantFrom(...TEXTLESS_MARKUP, ...SYNTAX_FRAGMENTS),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((parts) => parts.join(''));
