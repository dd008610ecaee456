import { act, fireEvent, screen } from 'expo-router/testing-library';

import { forYouQueryOptions, restartFeed } from '@/features/feed/queries';
import { HomeScreen } from '@/features/home/HomeScreen';
import { deleteReview } from '@/features/reviews/actions';
import { createReview } from '@/tests/features/reviews/factories';
import { createCurrentUser, createTitleSummary } from '@/tests/support/factories';
import { createErrorResponse, mockApiRoute } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

const title = createTitleSummary({ name: 'Coco' });

const WEEKS = ['2027-01-04', '2026-12-28'];

function createUnmovedEntry(rank: number) {
  const id = `title-${rank}`;
  return { titleId: id, title: createTitleSummary({ id }), rank, previousRank: rank, blurb: '' };
}

function mockTrends() {
  mockApiRoute('GET /trends', ({ query: { weekOf = WEEKS[0] } }) => ({
    weeks: WEEKS,
    recap: {
      weekOf,
      onAirShows: [],
      entries: [
        { titleId: title.id, title, rank: 1, previousRank: 4, blurb: `Blurb of ${weekOf}` },
        createUnmovedEntry(2),
        createUnmovedEntry(3),
      ],
    },
  }));
}

beforeEach(() => {
  mockApiRoute('GET /feed', { items: [], nextCursor: null });
  mockApiRoute('GET /trends', { weeks: [], recap: null });
  mockApiRoute('GET /title-collections', {
    items: [{ key: 'popular', titles: [title] }],
    nextCursor: null,
  });
});

it('features a title on a server without posts', async () => {
  await renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByText('Featured today'));

  expect(screen).toHavePathname(`/titles/${title.id}`);
});

it('opens the rating sheet on a long press of a poster', async () => {
  await renderScreen(<HomeScreen />, { user: createCurrentUser() });

  fireEvent(await screen.findByLabelText('Coco'), 'longPress');

  expect(screen).toHavePathname(`/sheets/rate/${title.id}`);
});

it('asks a visitor to sign in on a long press of a poster', async () => {
  await renderScreen(<HomeScreen />);

  fireEvent(await screen.findByLabelText('Coco'), 'longPress');

  expect(screen).toHavePathname('/sheets/sign-in');
});

it('keeps the carousels under the offline pill', async () => {
  await renderScreen(<HomeScreen />);
  await screen.findByText('Popular on Platea');

  await setIsOnline(false);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Popular on Platea')).toBeOnTheScreen();
});

it('explains an empty catalog', async () => {
  mockApiRoute('GET /title-collections', { items: [], nextCursor: null });

  await renderScreen(<HomeScreen />);

  expect(await screen.findByText('No titles yet')).toBeOnTheScreen();
});

it('opens the article list', async () => {
  await renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByText('Latest articles'));

  expect(screen).toHavePathname('/articles');
});

describe('a review that its author deletes', () => {
  const excerpt = 'Every staircase is an argument.';
  const review = createReview({ excerpt });
  const feedPage = {
    items: [{ id: review.id, type: 'review', content: review }],
    nextCursor: null,
  };

  beforeEach(async () => {
    mockApiRoute('GET /feed', feedPage);
    mockApiRoute('DELETE /reviews/{id}', null);
    await renderScreen(<HomeScreen />, { user: createCurrentUser() });
    await screen.findByText(excerpt);
  });

  it('is removed from the feed', async () => {
    await act(() => deleteReview(review));
    await advanceTime(0);

    expect(screen.queryByText(excerpt)).toBeNull();
  });

  it('is removed when an earlier request has already deleted it', async () => {
    mockApiRoute('DELETE /reviews/{id}', createErrorResponse(410, 'content_deleted'));

    await act(() => deleteReview(review));
    await advanceTime(0);

    expect(screen.queryByText(excerpt)).toBeNull();
  });

  it('is not restored by a feed request that was in flight', async () => {
    const responseDelayMs = 1000;
    mockApiRoute(
      'GET /feed',
      () => new Promise((resolve) => setTimeout(resolve, responseDelayMs, feedPage)),
    );
    void restartFeed(forYouQueryOptions);

    await act(() => deleteReview(review));
    await advanceTime(2 * responseDelayMs);

    expect(screen.queryByText(excerpt)).toBeNull();
  });
});

it('invites a visitor to sign in on Following', async () => {
  await renderScreen(<HomeScreen />);

  fireEvent.press(screen.getByText('Following'));
  fireEvent.press(await screen.findByText('Sign in'));

  expect(screen).toHavePathname('/sheets/sign-in');
});

it('opens Trends from the trending carousel', async () => {
  mockTrends();
  mockApiRoute('GET /title-collections', { items: [], nextCursor: null });
  await renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByText('See all'));

  expect(await screen.findByText('Week of January 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Up from number 4')).toBeOnTheScreen();
});

it('shows the recap of a chosen week', async () => {
  mockTrends();
  await renderScreen(<HomeScreen />);
  fireEvent.press(screen.getByText('Trends'));

  fireEvent.press(await screen.findByText('Week of January 4'));
  fireEvent.press(await screen.findByText('Week of December 28'));

  expect(await screen.findByText('Blurb of 2026-12-28')).toBeOnTheScreen();
});
