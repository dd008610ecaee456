import { useLocalSearchParams } from 'expo-router';

import { CommentsScreen } from '@/features/comments/CommentsScreen';

export default function CommentsRoute() {
  const { contentId } = useLocalSearchParams<{ contentId: string }>();
  return <CommentsScreen contentId={contentId} />;
}
