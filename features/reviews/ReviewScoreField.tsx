import { useState } from 'react';
import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { RatingInput } from '@/components/RatingInput';
import { Text } from '@/components/Text';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface ReviewScoreFieldProps {
  score: number | null;
  /** The user's rating of the title, which `score` replaces on publication. */
  currentScore: number | null;
  onChange: (score: number) => void;
}

export function ReviewScoreField({ score, currentScore, onChange }: ReviewScoreFieldProps) {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const [previewScore, setPreviewScore] = useState<number | null>(null);

  function getCaption(displayedScore: number | null): string {
    if (displayedScore === null) return t('reviews.editor.tapToRate');
    if (currentScore === null || currentScore === displayedScore) {
      return t('ratings.yourRating', { score: formatScore(displayedScore) });
    }
    return joinMetadata([
      formatScore(displayedScore),
      t('reviews.editor.replacesRating', { score: formatScore(currentScore) }),
    ]);
  }

  return (
    <View>
      <RatingInput score={score} onChange={onChange} onPreview={setPreviewScore} />
      <Text variant="metadata" className="pt-1 text-center">
        {getCaption(previewScore ?? score)}
      </Text>
    </View>
  );
}
