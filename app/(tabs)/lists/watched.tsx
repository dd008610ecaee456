import { SystemListScreen } from '@/features/lists/SystemListScreen';

export default function WatchedRoute() {
  return <SystemListScreen template="watched" />;
}
