import { useLocalSearchParams } from 'expo-router';

import { LocationGuard } from '@/features/nearby/LocationGuard';
import { NearbyScreen } from '@/features/nearby/NearbyScreen';

export default function NearbyRoute() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return (
    <LocationGuard>
      {(location) => (
        <NearbyScreen location={location} initialTab={tab === 'tv' ? 'tv' : 'theaters'} />
      )}
    </LocationGuard>
  );
}
