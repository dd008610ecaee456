import { useLocalSearchParams } from 'expo-router';

import { ArticleListScreen } from '@/features/articles/ArticleListScreen';

export default function ArticleListRoute() {
  const { titleId } = useLocalSearchParams<{ titleId?: string }>();
  return <ArticleListScreen titleId={titleId} />;
}
