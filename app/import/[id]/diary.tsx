import { useLocalSearchParams } from 'expo-router';

import { DiaryEntriesScreen } from '@/features/imports/DiaryEntriesScreen';

export default function DiaryEntriesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DiaryEntriesScreen importId={id} />;
}
