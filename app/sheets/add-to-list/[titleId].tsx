import { useLocalSearchParams } from 'expo-router';

import { AddToListSheet } from '@/features/custom-lists/AddToListSheet';

export default function AddToListSheetRoute() {
  const { titleId } = useLocalSearchParams<{ titleId: string }>();
  return <AddToListSheet titleId={titleId} />;
}
