import { useLocalSearchParams } from 'expo-router';

import { RatingRequiredSheet } from '@/features/reviews/RatingRequiredSheet';

export default function RatingRequiredRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RatingRequiredSheet reviewId={id} />;
}
