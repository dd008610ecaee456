import { useLocalSearchParams } from 'expo-router';

import { VideoScreen } from '@/features/videos/VideoScreen';

export default function VideoRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VideoScreen videoId={id} />;
}
