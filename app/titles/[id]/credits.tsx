import { useLocalSearchParams } from 'expo-router';

import { CreditsScreen } from '@/features/people/CreditsScreen';

export default function CreditsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CreditsScreen titleId={id} />;
}
