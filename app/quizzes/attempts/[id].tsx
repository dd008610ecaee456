import { useLocalSearchParams } from 'expo-router';

import { AttemptScreen } from '@/features/quizzes/AttemptScreen';

export default function AttemptRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AttemptScreen attemptId={id} />;
}
