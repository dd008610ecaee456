import { useLocalSearchParams } from 'expo-router';

import { TitleReviewsScreen } from '@/features/reviews/TitleReviewsScreen';

export default function TitleReviewsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TitleReviewsScreen titleId={id} />;
}
