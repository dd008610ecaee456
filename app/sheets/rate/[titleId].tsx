import { useLocalSearchParams } from 'expo-router';

import { RatingSheet } from '@/features/ratings/RatingSheet';

export default function RatingSheetRoute() {
  const { titleId } = useLocalSearchParams<{ titleId: string }>();
  return <RatingSheet titleId={titleId} />;
}
