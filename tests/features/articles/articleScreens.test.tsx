import { fireEvent, screen } from '@testing-library/react-native';

import ArticleRoute from '@/app/articles/[id]/index';
import { ArticleCard } from '@/features/articles/ArticleCard';
import { ArticleListScreen } from '@/features/articles/ArticleListScreen';
import { ArticleScreen } from '@/features/articles/ArticleScreen';
import type { Schemas } from '@/lib/api/types';
import { FONT_FAMILIES } from '@/lib/theme/tokens';
import { createArticle } from '@/tests/support/articleFactories';
import { getApiRequests, mockApiRoute, stallRequest } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

const SPOILER_HTML = '<p>He is <span data-spoiler="">a ghost</span></p>';

async function renderArticle(overrides: Partial<Schemas['Article']>) {
  const article = createArticle(overrides);
  mockApiRoute('GET /articles/{id}', article);
  await renderScreen(<ArticleScreen articleId={article.id} />);
  await screen.findByText(article.title);
}

describe('reader', () => {
  it('does not render the text of a hidden spoiler', async () => {
    await renderArticle({ bodyHtml: SPOILER_HTML });

    expect(screen.queryByText(/ghost/, { includeHiddenElements: true })).toBeNull();
  });

  it('reveals a pressed spoiler', async () => {
    await renderArticle({ bodyHtml: SPOILER_HTML });

    fireEvent.press(screen.getByRole('button', { name: 'Show spoiler' }));

    expect(screen.getByText('a ghost')).toBeOnTheScreen();
  });

  it.each([
    ['<strong><em>word</em></strong>', { fontFamily: FONT_FAMILIES.serifSemiboldItalic }],
    ['<u><s>word</s></u>', { textDecorationLine: 'underline line-through' }],
  ] as const)('combines the formats of %s', async (html, expectedStyle) => {
    await renderArticle({ bodyHtml: `<p>A ${html}</p>` });

    expect(screen.getByText('word')).toHaveStyle(expectedStyle);
  });

  it.each([
    ['https://example.com/', 1],
    ['javascript:run()', 0],
  ])('renders href=%s as %i links', async (href, expectedCount) => {
    await renderArticle({ bodyHtml: `<p><a href="${href}">source</a></p>` });

    expect(screen.queryAllByRole('link', { name: 'source' })).toHaveLength(expectedCount);
  });

  it('shows when the article was edited', async () => {
    await renderArticle({ editedAt: '2026-03-05T15:00:00Z' });

    expect(screen.getByText('Mar 1, 2026 · Edited Mar 5, 2026')).toBeOnTheScreen();
  });

  it('keeps the caption of an image that no longer exists', async () => {
    await renderArticle({
      bodyHtml: '<figure><img data-image-id="1"><figcaption>A still</figcaption></figure>',
    });

    expect(screen.getByText('A still')).toBeOnTheScreen();
  });

  it("shows a pressed card's headline before the body loads", async () => {
    const article = createArticle();
    mockApiRoute('GET /articles/{id}', stallRequest);
    await renderScreen(<ArticleCard article={article} />, {
      routes: { 'articles/[id]/index': ArticleRoute },
    });

    fireEvent.press(screen.getByText(article.title));

    expect(await screen.findByRole('heading', { name: article.title })).toBeOnTheScreen();
  });
});

describe('lists', () => {
  it('requests the selected tag and language', async () => {
    mockApiRoute('GET /articles', { items: [], nextCursor: null });
    await renderScreen(<ArticleListScreen />);

    fireEvent.press(screen.getByText('News'));
    fireEvent.press(screen.getByText('Language'));
    fireEvent.press(await screen.findByText('Português'));
    await advanceTime(0);

    expect(getApiRequests('GET /articles').at(-1)?.query).toEqual({
      tag: 'news',
      language: 'pt-BR',
    });
  });
});
