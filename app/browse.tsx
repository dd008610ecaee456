import { useLocalSearchParams } from 'expo-router';

import { BrowseScreen } from '@/features/explore/BrowseScreen';
import { parseBrowseParams, type BrowseParams } from '@/features/titles/browseFilters';

export default function BrowseRoute() {
  const params = useLocalSearchParams<BrowseParams>();
  return <BrowseScreen initialFilters={parseBrowseParams(params)} />;
}
