import { useLocalSearchParams } from 'expo-router';

import { PreviewScreen } from '@/features/article-editor/publish/PreviewScreen';

export default function PreviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PreviewScreen articleId={id} />;
}
