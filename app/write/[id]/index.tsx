import { useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/features/article-editor/EditorScreen';

export default function EditorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditorScreen articleId={id} />;
}
