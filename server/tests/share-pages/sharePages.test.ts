import { randomUUID } from 'node:crypto';

import { DomUtils, parseDocument } from 'htmlparser2';
import { describe, expect, it } from 'vitest';

import { publishArticle, saveArticleDraft, VALID_BODY_HTML } from '../support/articles.ts';
import { createCommunity } from '../support/communities.ts';
import { hideContent } from '../support/contents.ts';
import { createList } from '../support/lists.ts';
import { publishReview, REVIEW_CONTENT } from '../support/reviews.ts';
import { serverUrl, visitor } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

const MARKUP = '"><script>alert(1)</script>';
const author = await createUser({ displayName: MARKUP });

async function getPage(collection, { id }, locale = 'en-US') {
  const { text } = await visitor
    .get(`/share/${collection}/${id}`)
    .set('Accept-Language', locale)
    .expect(200);
  const document = parseDocument(text);
  const findElements = (tagName) => DomUtils.getElementsByTagName(tagName, document);
  return {
    findElements,
    getText: (tagName) => DomUtils.textContent(findElements(tagName)),
    getProperty: (name) =>
      findElements('meta').find(({ attribs }) => attribs.property === name).attribs.content,
  };
}

describe.each([
  ['titles', await createTitle({ originalName: MARKUP })],
  [
    'reviews',
    await publishReview(author, await createTitle({ originalName: MARKUP }), { body: MARKUP }),
  ],
  ['articles', await publishArticle(author, { title: MARKUP })],
  ['lists', await createList(author, { name: MARKUP, description: MARKUP, isPublic: true })],
  ['users', author],
  ['communities', await createCommunity(author, { name: MARKUP, description: MARKUP })],
])('/share/%s/:id', (collection, subject) => {
  it("keeps markup in a member's text as text", async () => {
    const page = await getPage(collection, subject);

    expect([page.getText('h1'), page.getProperty('og:title')]).toEqual([MARKUP, MARKUP]);
    expect(page.findElements('script')).toEqual([]);
  });

  it('links to the same screen in the app', async () => {
    const page = await getPage(collection, subject);

    expect(page.findElements('a')[0].attribs.href).toBe(`platea://${collection}/${subject.id}`);
  });
});

it('gives link previews an absolute image URL', async () => {
  const page = await getPage('titles', await createTitle());

  expect(page.getProperty('og:image')).toContain(`${serverUrl}/posters/`);
});

it("follows the reader's language", async () => {
  const page = await getPage('titles', await createTitle(), 'pt');

  expect(page.getText('a')).toBe('Abrir no Platea');
});

it('collapses a spoiler review and keeps it out of link previews', async () => {
  const review = await publishReview(author, await createTitle(), { spoiler: true });

  const page = await getPage('reviews', review);

  expect(page.getText('details')).toContain(REVIEW_CONTENT.body);
  expect(page.getProperty('og:description')).toBe('This review has spoilers.');
});

it("shows an article's title cards", async () => {
  const title = await createTitle({ originalName: MARKUP });
  const bodyHtml = `${VALID_BODY_HTML}<figure data-title-id="${title.id}"></figure>`;

  const page = await getPage('articles', await publishArticle(author, { bodyHtml }));

  expect(page.getText('figure')).toBe(MARKUP);
});

describe('a page is a 404, even for its author,', () => {
  it('for a private list', async () => {
    const list = await createList(author);

    expect((await author.api.get(`/share/lists/${list.id}`)).status).toBe(404);
  });

  it('for a draft', async () => {
    const articleId = randomUUID();
    await saveArticleDraft(author, articleId, { title: 'Unfinished' });

    expect((await author.api.get(`/share/articles/${articleId}`)).status).toBe(404);
  });

  it('for hidden content', async () => {
    const review = await publishReview(author, await createTitle());
    await hideContent(review);

    expect((await author.api.get(`/share/reviews/${review.id}`)).status).toBe(404);
  });

  it('for a malformed id', async () => {
    expect((await author.api.get('/share/titles/truncated')).status).toBe(404);
  });
});
