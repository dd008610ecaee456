import { fireEvent, screen } from '@testing-library/react-native';

import TitleRoute from '@/app/titles/[id]/index';
import { TitlePoster } from '@/components/TitlePoster';
import { TitleScreen } from '@/features/title-page/TitleScreen';
import type { Schemas } from '@/lib/api/types';
import type { Locale } from '@/lib/i18n/locales';
import { createTitle, createTitleSummary } from '@/tests/support/factories';
import { createErrorResponse, mockApiRoute, stallRequest } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

async function renderTitle(overrides: Partial<Schemas['Title']>, locale?: Locale) {
  const title = createTitle(overrides);
  mockApiRoute('GET /titles/{id}', title);
  await renderScreen(<TitleScreen titleId={title.id} />, { locale });
  await screen.findByText(title.synopsis);
}

it("shows a pressed poster's name before the detail loads", async () => {
  mockApiRoute('GET /titles/{id}', stallRequest);
  await renderScreen(<TitlePoster title={createTitleSummary({ name: 'Roma' })} />, {
    routes: { 'titles/[id]/index': TitleRoute },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Roma' }));

  expect(await screen.findByRole('heading', { name: 'Roma' })).toBeOnTheScreen();
});

it('says that a removed title is unavailable', async () => {
  mockApiRoute('GET /titles/{id}', createErrorResponse(404, 'not_found'));

  await renderScreen(<TitleScreen titleId="removed" />);

  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
});

it.each([
  { trailerUrl: '/media/trailer.mp4', expectedCount: 1 },
  { trailerUrl: null, expectedCount: 0 },
])(
  'has $expectedCount Trailer button when trailerUrl is $trailerUrl',
  async ({ trailerUrl, expectedCount }) => {
    await renderTitle({ trailerUrl });

    expect(screen.queryAllByRole('button', { name: 'Trailer' })).toHaveLength(expectedCount);
  },
);

it('omits sections without content', async () => {
  await renderTitle({ cast: [], crew: [], awards: [] });

  expect(screen.queryByRole('heading', { name: /Cast|Crew|Awards/ })).toBeNull();
});

it('groups the crew by role', async () => {
  await renderTitle({
    crew: [
      { personId: 'lana', personName: 'Lana Wachowski', role: 'director', character: null },
      { personId: 'lilly', personName: 'Lilly Wachowski', role: 'director', character: null },
    ],
  });

  expect(screen.getAllByRole('link', { name: /Wachowski/ })).toHaveLength(2);
});

it('translates award codes', async () => {
  await renderTitle(
    { awards: [{ event: 'berlin', category: 'golden-bear', year: 1998, result: 'won' }] },
    'pt-BR',
  );

  expect(screen.getByText('Urso de Ouro')).toBeOnTheScreen();
  expect(screen.getByText('Festival de Berlim · 1998 · Venceu')).toBeOnTheScreen();
});

it('says that a title has no ratings', async () => {
  await renderTitle({ avgRating: null, ratingCount: 0, ratingDistribution: Array(10).fill(0) });

  expect(screen.getByText('No ratings yet')).toBeOnTheScreen();
});
