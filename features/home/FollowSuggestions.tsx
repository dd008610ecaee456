import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { SuggestedUsers } from '@/features/follows/SuggestedUsers';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface FollowSuggestionsProps {
  state: 'visitor' | 'empty' | 'ready';
  onPress: () => void;
}

export function FollowSuggestions({ state, onPress }: FollowSuggestionsProps) {
  const { t } = useTranslation();

  return (
    <View>
      <EmptyView
        icon="people-outline"
        title={t(`home.following.${state}.title`)}
        message={t(`home.following.${state}.message`)}
        action={{ label: t(`home.following.${state}.action`), onPress }}
      />
      <SuggestedUsers />
    </View>
  );
}
