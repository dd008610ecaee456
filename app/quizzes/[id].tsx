import { useLocalSearchParams } from 'expo-router';

import { QuizScreen } from '@/features/quizzes/QuizScreen';

export default function QuizRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QuizScreen quizId={id} />;
}
