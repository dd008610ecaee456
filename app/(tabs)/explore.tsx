import { ExploreScreen } from '@/features/explore/ExploreScreen';

export default function ExploreRoute() {
  return <ExploreScreen />;
}
