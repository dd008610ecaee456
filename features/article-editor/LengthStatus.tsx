import { useMemo } from 'react';
import { View } from 'react-native';

import { CharacterCounter } from '@/components/CharacterCounter';
import { Text } from '@/components/Text';
import { countBodyCharacters } from '@/features/articles/bodyText';
import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getLengthProblem } from './getLengthProblem';
import type { EditorContent } from './protocol';

export function LengthStatus({ title, bodyHtml }: EditorContent) {
  const { t } = useTranslation();
  const bodyLength = useMemo(() => countBodyCharacters(bodyHtml), [bodyHtml]);
  const problem = getLengthProblem(t, title, bodyLength);

  return (
    <View className="flex-row items-end gap-gap py-2">
      <Text
        variant="metadata"
        color={problem?.isOverLimit ? 'danger' : 'foreground-subtle'}
        className="flex-1"
      >
        {problem?.message}
      </Text>
      <CharacterCounter count={bodyLength} maxCount={LIMITS.articleBody.maxLength} />
    </View>
  );
}
