import { useLocalSearchParams } from 'expo-router';

import { TransferScreen } from '@/features/communities/TransferScreen';

export default function TransferRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TransferScreen communityId={id} />;
}
