import { Text } from '@/components/Text';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Translator } from '@/lib/i18n/messages';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { ReviewValidation } from './reviewFields';

const STATUS_COLORS = {
  empty: 'foreground-subtle',
  tooShort: 'accent',
  tooLong: 'danger',
  scoreRequired: 'accent',
  ready: 'success',
} as const;

function getHintText(validation: ReviewValidation, t: Translator): string {
  switch (validation.status) {
    case 'empty':
      return t('reviews.editor.minLength', { count: LIMITS.reviewBody.minLength });
    case 'tooShort':
    case 'tooLong':
      return t(`reviews.editor.${validation.status}`, { count: validation.characterCount });
    default:
      return t(`reviews.editor.${validation.status}`);
  }
}

/** Says what the review still needs before it can be published. */
export function PublishHint({ validation }: { validation: ReviewValidation }) {
  const { t } = useTranslation();

  return (
    <Text
      aria-live="polite"
      variant="metadata"
      color={STATUS_COLORS[validation.status]}
      className="flex-1"
    >
      {getHintText(validation, t)}
    </Text>
  );
}
