import { useLocalSearchParams } from 'expo-router';

import { MyArticlesScreen } from '@/features/my-writing/MyArticlesScreen';

export default function MyArticlesRoute() {
  const { status } = useLocalSearchParams<{ status?: string }>();
  return <MyArticlesScreen status={status === 'published' ? 'published' : 'draft'} />;
}
