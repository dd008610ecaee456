import { IconAction } from '@/components/IconAction';
import { MenuRow } from '@/components/MenuRow';
import { useSheet } from '@/components/SheetContext';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useOwnReviewId } from './ownReviews';
import { openReviewEditor } from './reviewNavigation';
import { useReviewDraft } from './useReviewDrafts';

interface TitleProps {
  title: Schemas['TitleSummary'];
}

export function useWriteReviewAction(title: Schemas['TitleSummary']) {
  const { t } = useTranslation();
  const { data: reviewId } = useOwnReviewId(title.id);

  return {
    icon: 'create-outline',
    label: t(reviewId ? 'reviews.edit' : 'reviews.write'),
    onPress: () => openReviewEditor(title),
  } as const;
}

export function WriteReviewAction({ title }: TitleProps) {
  return <IconAction {...useWriteReviewAction(title)} />;
}

/** Must be inside a `Sheet`, which it closes before it opens the editor. */
export function WriteReviewRow({ title }: TitleProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const action = useWriteReviewAction(title);
  const { data: draft } = useReviewDraft(title.id);

  return (
    <MenuRow
      {...action}
      value={draft ? t('reviews.draft.status') : undefined}
      onPress={() => closeSheet(action.onPress)}
    />
  );
}
