import { useLocalSearchParams } from 'expo-router';

import { AddTitleSheet } from '@/features/titles/AddTitleSheet';
import { openTitle } from '@/lib/titles/titleNavigation';

export default function AddTitleRoute() {
  const { searchText = '' } = useLocalSearchParams<{ searchText?: string }>();
  return <AddTitleSheet searchText={searchText} onSelect={openTitle} />;
}
