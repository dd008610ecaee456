import { useLocalSearchParams } from 'expo-router';

import { SuspendSheet } from '@/features/moderation/SuspendSheet';

export default function SuspendSheetRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();

  return <SuspendSheet userId={userId} />;
}
