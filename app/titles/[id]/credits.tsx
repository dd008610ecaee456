import { useLocalSearchParams } from 'expo-router';

import { CastAndCrewScreen } from '@/features/people/CastAndCrewScreen';

export default function CreditsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CastAndCrewScreen titleId={id} />;
}
