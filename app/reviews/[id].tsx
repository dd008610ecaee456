import { useLocalSearchParams } from 'expo-router';

import { ReviewScreen } from '@/features/reviews/ReviewScreen';

export default function ReviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviewScreen reviewId={id} />;
}
