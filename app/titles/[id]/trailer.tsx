import { useLocalSearchParams } from 'expo-router';

import { TrailerScreen } from '@/features/title-page/TrailerScreen';

export default function TrailerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TrailerScreen titleId={id} />;
}
