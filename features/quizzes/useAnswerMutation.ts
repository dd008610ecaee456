import { useMutation } from '@tanstack/react-query';

import { isTransientError } from '@/lib/api/ApiError';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';

import { getAttemptQueryOptions, quizKeys } from './queries';

const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 400;

/** Sends an option's index, or null for a timeout. The server keeps the first, so retries are safe. */
export function useAnswerMutation(attemptId: string, questionIndex: number) {
  return useMutation({
    mutationFn: (selectedIndex: number | null) =>
      unwrapResponse(
        api.PUT('/quiz-attempts/{attemptId}/questions/{questionIndex}/answer', {
          params: { path: { attemptId, questionIndex } },
          body: { selectedIndex },
        }),
      ),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    retryDelay: RETRY_DELAY_MS,
    onSuccess: async (attempt) => {
      const { queryKey } = getAttemptQueryOptions(attemptId);
      // A read in flight could return the attempt without this answer.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, attempt);
      if (attempt.finishedAt) void queryClient.invalidateQueries({ queryKey: quizKeys.all });
    },
  });
}
