import { SystemListScreen } from '@/features/lists/SystemListScreen';

export default function WatchlistRoute() {
  return <SystemListScreen template="want" />;
}
