import { useLocalSearchParams } from 'expo-router';

import { NoticesScreen } from '@/features/imports/NoticesScreen';

export default function NoticesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NoticesScreen importId={id} />;
}
