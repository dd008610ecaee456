import { useLocalSearchParams } from 'expo-router';

import { GenreRatingsScreen } from '@/features/radar/GenreRatingsScreen';

export default function GenreRatingsRoute() {
  const { genre } = useLocalSearchParams<{ genre: string }>();
  return <GenreRatingsScreen genre={genre} />;
}
