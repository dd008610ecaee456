import fc from 'fast-check';
import { rehype } from 'rehype';
import { describe, expect, it } from 'vitest';

import {
  createExcerpt,
  estimateReadingMinutes,
} from '../../src/features/articles/markup/bodyText.ts';
import { parseMarkup } from '../../src/features/articles/markup/parseMarkup.ts';
import { serializeMarkup } from '../../src/features/articles/markup/serializeMarkup.ts';
import { createFigureHtml } from '../support/articles.ts';
import { documentArbitrary, SAMPLE_ID, tagSoupArbitrary } from './markupArbitraries.ts';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };

const INLINE_TAGS = ['strong', 'em', 'u', 's', 'a', 'span', 'br', 'text'];
const CHILD_TAGS = {
  root: ['p', 'h2', 'h3', 'blockquote', 'ul', 'ol', 'hr', 'figure'],
  ul: ['li'],
  ol: ['li'],
  figure: ['img', 'figcaption'],
};
const ATTRIBUTE_PATTERN =
  /^(a href=https?:\/\/.+|span dataSpoiler=|(img dataImageId|figure dataTitleId)=[\da-f-]{36})$/;

function sanitizeHtml(html) {
  return serializeMarkup(parseMarkup(html));
}

/** Parses as a browser does, with another parser than the sanitizer's. */
function parseFragment(html) {
  return rehype().data('settings', { fragment: true }).parse(html);
}

function listViolations({ tagName = 'root', properties = {}, children = [] }) {
  const attributes = Object.entries(properties).map(
    ([name, value]) => `${tagName} ${name}=${value}`,
  );
  const childTags = children.map((child) => child.tagName ?? child.type);
  return [
    ...attributes.filter((attribute) => !ATTRIBUTE_PATTERN.test(attribute)),
    ...childTags.filter((childTag) => !(CHILD_TAGS[tagName] ?? INLINE_TAGS).includes(childTag)),
    ...children.flatMap(listViolations),
  ];
}

function getTextContent(node) {
  return node.value ?? node.children.map(getTextContent).join('');
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '').normalize('NFC');
}

describe('properties', () => {
  const htmlArbitrary = fc.oneof(
    tagSoupArbitrary,
    documentArbitrary.map(({ html }) => html),
  );

  it('is idempotent', () => {
    const property = fc.property(htmlArbitrary, (html) => {
      const sanitizedHtml = sanitizeHtml(html);
      expect(sanitizeHtml(sanitizedHtml)).toBe(sanitizedHtml);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('emits only allowed elements, attributes and nesting', () => {
    const property = fc.property(htmlArbitrary, (html) => {
      expect(listViolations(parseFragment(sanitizeHtml(html)))).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the visible text', () => {
    const property = fc.property(documentArbitrary, ({ html, text }) => {
      const keptText = getTextContent(parseFragment(sanitizeHtml(html)));
      expect(removeWhitespace(keptText)).toBe(removeWhitespace(text));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('examples', () => {
  it.each([
    '<p><strong>a</strong> <em>b</em> <u>c</u> <s>d</s><br>e</p>',
    '<h2>a</h2><h3>b</h3><blockquote>c</blockquote><hr>',
    '<ul><li>a</li><li>b</li></ul><ol><li>c</li></ol>',
    '<p><a href="https://example.com/?a=1&amp;b=2">a &lt; b &amp; c</a></p>',
    '<p><span data-spoiler="">a <strong>b</strong></span></p>',
    createFigureHtml(SAMPLE_ID, 'Caption'),
    `<figure data-title-id="${SAMPLE_ID}"></figure>`,
  ])('keeps %s unchanged', (html) => {
    expect(sanitizeHtml(html)).toBe(html);
  });

  it.each([
    [
      '<div><b>a</b><i>b</i><strike>c</strike></div>',
      '<p><strong>a</strong><em>b</em><s>c</s></p>',
    ],
    ['<h1>a</h1><h5>b</h5><hr id="null">', '<h2>a</h2><h3>b</h3><hr>'],
    ['<ul><li>a</li><ul><li>b</li></ul></ul>', '<ul><li>a</li><li>b</li></ul>'],
    ['<p> a&nbsp; <span style="font-size: 1em">b</span> </p><p><br></p>', '<p>a b</p>'],
    ['<p class="MsoNormal">a<o:p></o:p></p><style>p {}</style><!-- b -->', '<p>a</p>'],
    ['<table><tr><td>a</td><td>b</td></tr></table>', '<p>a</p><p>b</p>'],
    ['<a href="javascript:a()">a</a><a href="/b">b</a><a href="//example.com">c</a>', '<p>abc</p>'],
    ['<img src="https://example.com/a.png" onerror="a()">', ''],
  ])('normalizes %s', (html, expectedHtml) => {
    expect(sanitizeHtml(html)).toBe(expectedHtml);
  });
});

describe('derived text', () => {
  it('leaves spoilers out of the excerpt', () => {
    const blocks = parseMarkup('<p>He is <span data-spoiler="">a <b>ghost</b></span>.</p>');

    expect(createExcerpt(blocks)).toBe('He is […].');
  });

  it('ends a long excerpt on a whole word', () => {
    expect(createExcerpt(parseMarkup('cinema '.repeat(100)))).toMatch(/^(cinema ){27}cinema…$/);
  });

  it.each([
    [1, 1],
    [200, 1],
    [201, 2],
  ])('estimates %i words at %i minutes', (wordCount, expectedMinutes) => {
    expect(estimateReadingMinutes(parseMarkup('word '.repeat(wordCount)))).toBe(expectedMinutes);
  });
});
