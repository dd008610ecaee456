import { useLocalSearchParams } from 'expo-router';

import { ArticleScreen } from '@/features/articles/ArticleScreen';

export default function ArticleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ArticleScreen articleId={id} />;
}
