import { fireEvent, screen } from '@testing-library/react-native';

import { ReviewCard } from '@/features/reviews/ReviewCard';
import { ReviewScreen } from '@/features/reviews/ReviewScreen';
import type { Schemas } from '@/lib/api/types';
import { contents } from '@/locales/en-US';
import { mockApiRoute, stallRequest } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

import { createReview } from './factories';

describe.each(['feed', 'profile', 'title', 'screen'] as const)(
  'a review in its %s form',
  (form) => {
    async function renderReview(overrides: Partial<Schemas['Review']>) {
      const review = createReview(overrides);
      mockApiRoute('GET /reviews/{id}', review);
      mockApiRoute('GET /contents/{id}/comments', stallRequest);
      await renderScreen(
        form === 'screen' ? (
          <ReviewScreen reviewId={review.id} />
        ) : (
          <ReviewCard review={review} variant={form} />
        ),
      );
      return review;
    }

    function findRevealButton() {
      return screen.findByRole('button', { name: 'Spoilers · Tap to read' });
    }

    it('renders no text of a collapsed spoiler', async () => {
      const review = await renderReview({ spoiler: true });
      await findRevealButton();

      expect(screen.queryByText(review.body, { includeHiddenElements: true })).toBeNull();
    });

    it('reveals a spoiler on a tap', async () => {
      const review = await renderReview({ spoiler: true });

      fireEvent.press(await findRevealButton());

      expect(await screen.findByText(review.body)).toBeOnTheScreen();
    });

    it('shows a notice when it is hidden', async () => {
      await renderReview({ isHidden: true });

      expect(await screen.findByText(contents.hiddenNotice)).toBeOnTheScreen();
    });
  },
);
