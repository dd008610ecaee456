import { useLocalSearchParams } from 'expo-router';

import { TitleScreen } from '@/features/title-page/TitleScreen';

export default function TitleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TitleScreen titleId={id} />;
}
