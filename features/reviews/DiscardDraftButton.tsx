import { useState, type ComponentProps } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { toTitleSummary } from '@/features/lists/toTitleSummary';
import { saveEdit } from '@/features/mutations/saveEdit';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { discardReviewDraftMutation } from './mutations';

interface DiscardDraftButtonProps {
  title: Schemas['TitleSummary'];
  variant?: ComponentProps<typeof IconButton>['variant'];
  onDiscard?: () => void;
}

export function DiscardDraftButton({ title, variant, onDiscard }: DiscardDraftButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function discardDraft() {
    saveEdit(discardReviewDraftMutation, { title: toTitleSummary(title) });
    onDiscard?.();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('reviews.draft.discard')}
        variant={variant}
        onPress={openConfirmation}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('reviews.draft.discardTitle')}
          message={t('reviews.draft.discardMessage', { name: title.name })}
          confirmLabel={t('sync.discard')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
