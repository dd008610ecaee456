import { router } from 'expo-router';

import { showToast } from '@/components/showToast';
import { removeListItem, restoreListItem, saveListItem } from '@/features/lists/actions';
import { clearRatingMutation, setRatingMutation } from '@/features/lists/mutations';
import { toTitleSummary } from '@/features/lists/toTitleSummary';
import { saveEdit } from '@/features/mutations/saveEdit';
import { findOwnReviewId } from '@/features/reviews/ownReviews';
import type { Schemas } from '@/lib/api/types';
import { requireSignIn } from '@/lib/auth/requireSignIn';
import type { CurrentUser } from '@/lib/auth/session';
import { translate } from '@/lib/i18n/translate';

type ListItem = Schemas['ListItem'];
type TitleSummary = Schemas['TitleSummary'];

function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: translate('common.undo'), onPress: onUndo } });
}

/** Runs `removeRating`, or explains that the user's review of `titleId` depends on the rating. */
function requireNoReview(titleId: string, removeRating: (user: CurrentUser) => void): void {
  const reviewId = findOwnReviewId(titleId);
  if (reviewId === null) requireSignIn(removeRating);
  else router.navigate(`/sheets/reviewed/${reviewId}`);
}

export function rateTitle(title: TitleSummary, score: number): void {
  requireSignIn(() => saveEdit(setRatingMutation, { title: toTitleSummary(title), score }));
}

export function clearRating(title: TitleSummary): void {
  requireNoReview(title.id, () => saveEdit(clearRatingMutation, { title: toTitleSummary(title) }));
}

export function markWatched(title: TitleSummary): void {
  requireSignIn((user) => saveListItem(user.watchedListId, title));
}

/** Also clears the rating. Undo restores it, and `watchlistItem` if a rewatch was planned. */
export function unmarkWatched(item: ListItem, watchlistItem: ListItem | null): void {
  requireNoReview(item.titleId, (user) => {
    removeListItem(user.watchedListId, item);
    const messageKey = item.score === null ? 'ratings.unwatched' : 'ratings.unwatchedAndCleared';
    showUndoToast(translate(messageKey), () => {
      restoreListItem(user.watchedListId, item);
      if (item.score !== null) rateTitle(item.title, item.score);
      if (watchlistItem) restoreListItem(user.watchlistId, watchlistItem);
    });
  });
}

/** Any write to Watched takes the title off the watchlist, so a planned rewatch is put back. */
export function setWatchDate(
  title: TitleSummary,
  watchedOn: string | null,
  rewatchItem: ListItem | null,
): void {
  requireSignIn((user) => {
    saveListItem(user.watchedListId, title, { watchedOn });
    if (rewatchItem) restoreListItem(user.watchlistId, rewatchItem);
  });
}

export function addToWatchlist(title: TitleSummary): void {
  requireSignIn((user) => saveListItem(user.watchlistId, title));
}

export function removeFromWatchlist(item: ListItem): void {
  requireSignIn((user) => {
    removeListItem(user.watchlistId, item);
    showUndoToast(translate('ratings.removedFromWatchlist'), () =>
      restoreListItem(user.watchlistId, item),
    );
  });
}
