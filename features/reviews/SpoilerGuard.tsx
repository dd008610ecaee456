import type { PropsWithChildren } from 'react';
import { create } from 'zustand';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Schemas } from '@/lib/api/types';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

// Keyed by review id: component state would carry over to another review in a recycled list cell.
const useRevealedReviewsStore = create<Partial<Record<string, true>>>(() => ({}));

/** Mounts `children` of a spoiler only after a tap, so screen readers cannot reach them before. */
export function SpoilerGuard({
  review,
  children,
}: PropsWithChildren<{ review: Schemas['ReviewSummary'] }>) {
  const { t } = useTranslation();
  const isRevealed = useRevealedReviewsStore((revealedReviews) => revealedReviews[review.id]);

  function revealSpoiler() {
    playToggleHaptic();
    useRevealedReviewsStore.setState({ [review.id]: true });
  }

  if (!review.spoiler || isRevealed) return children;
  return (
    <Touchable
      aria-label={t('reviews.revealSpoiler')}
      onPress={revealSpoiler}
      className="mt-1 min-h-touch flex-row items-center gap-2 rounded-input bg-surface-raised px-3 py-2"
    >
      <Icon name="eye-off-outline" size={18} color="foreground-muted" />
      <Text variant="label" color="foreground-muted" className="shrink">
        {t('reviews.revealSpoiler')}
      </Text>
    </Touchable>
  );
}
