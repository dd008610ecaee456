import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';

import { Button } from '@/components/Button';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';

import { getAttemptQueryOptions } from './queries';

interface PlayButtonProps {
  quizId: string;
  label: string;
  /** Navigates to the new attempt. Not called if the user has left the screen meanwhile. */
  openPath: (path: string) => void;
}

export function PlayButton({ quizId, label, openPath }: PlayButtonProps) {
  const navigation = useNavigation();
  const creation = useOnlineMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        api.PUT('/quiz-attempts/{id}', { params: { path: { id } }, body: { quizId } }),
      ),
    onSuccess: (attempt) => {
      queryClient.setQueryData(getAttemptQueryOptions(attempt.id).queryKey, attempt);
      if (navigation.isFocused()) openPath(`/quizzes/attempts/${attempt.id}`);
    },
  });

  return (
    <Button
      icon="play"
      label={label}
      isLoading={creation.isPending}
      onPress={() => creation.mutate(randomUUID())}
    />
  );
}
