import { useLocalSearchParams } from 'expo-router';

import { LocationGuard } from '@/features/nearby/LocationGuard';
import { TheaterMapScreen } from '@/features/nearby/TheaterMapScreen';

export default function TheaterMapRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return (
    <LocationGuard>
      {(location) => <TheaterMapScreen location={location} initialDate={date} />}
    </LocationGuard>
  );
}
