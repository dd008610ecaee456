import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient, transientQueryOptions } from '@/lib/api/queryClient';

export const quizKeys = {
  all: ['quizzes'] as const,
  list: ['quizzes', 'list'] as const,
  detail: (quizId: string) => ['quizzes', 'detail', quizId] as const,
  leaderboard: (quizId: string) => ['quizzes', 'leaderboard', quizId] as const,
};

export const quizzesQueryOptions = queryOptions({
  queryKey: quizKeys.list,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/quizzes', { signal }))).items,
});

export function getQuizQueryOptions(id: string) {
  return queryOptions({
    queryKey: quizKeys.detail(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/quizzes/{id}', { params: { path: { id } }, signal })),
    placeholderData: queryClient
      .getQueryData(quizzesQueryOptions.queryKey)
      ?.find((quiz) => quiz.id === id),
  });
}

export function getLeaderboardQueryOptions(id: string) {
  return queryOptions({
    queryKey: quizKeys.leaderboard(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/quizzes/{id}/leaderboard', { params: { path: { id } }, signal })),
  });
}

export function getAttemptQueryOptions(id: string) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: ['quizAttempts', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/quiz-attempts/{id}', { params: { path: { id } }, signal })),
  });
}

/** The first fetch starts the question's clock on the server. A refetch does not restart it. */
export function getQuestionQueryOptions(attemptId: string, questionIndex: number) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: ['quizQuestions', attemptId, questionIndex],
    queryFn: async ({ signal }) => {
      const { remainingMs, ...question } = await unwrapResponse(
        api.PUT('/quiz-attempts/{attemptId}/questions/{questionIndex}/start', {
          params: { path: { attemptId, questionIndex } },
          signal,
        }),
      );
      // The server sends a duration, so the device's clock need not agree with the server's.
      return { ...question, deadline: Date.now() + remainingMs };
    },
    // A paused query would start the clock on reconnect, when the user may not be looking.
    networkMode: 'always',
  });
}
