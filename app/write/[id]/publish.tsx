import { useLocalSearchParams } from 'expo-router';

import { PublishScreen } from '@/features/article-editor/publish/PublishScreen';

export default function PublishRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PublishScreen articleId={id} />;
}
