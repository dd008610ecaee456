import { useLocalSearchParams } from 'expo-router';

import { ReviewEditorScreen } from '@/features/reviews/ReviewEditorScreen';

export default function ReviewEditorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewEditorScreen titleId={id} />;
}
