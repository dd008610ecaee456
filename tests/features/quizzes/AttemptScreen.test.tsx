import { screen } from '@testing-library/react-native';

import { AttemptScreen } from '@/features/quizzes/AttemptScreen';
import { FEEDBACK_DURATION_MS } from '@/features/quizzes/PlayView';
import { createCurrentUser } from '@/tests/support/factories';
import { getApiRequests, mockApiRoute, throwNetworkError } from '@/tests/support/fakeApi';
import { advanceTime, pressButton, renderScreen } from '@/tests/support/renderScreen';

const START_ROUTE = 'PUT /quiz-attempts/{attemptId}/questions/{questionIndex}/start';
const ANSWER_ROUTE = 'PUT /quiz-attempts/{attemptId}/questions/{questionIndex}/answer';
const QUESTION = { text: 'Who directed Jaws?', options: ['Lucas', 'Spielberg', 'Scott', 'Lean'] };
const ATTEMPT = { id: 'attempt', quizId: 'quiz', answeredQuestions: [], finishedAt: null };
const ANSWERED_ATTEMPT = {
  ...ATTEMPT,
  answeredQuestions: [{ ...QUESTION, outcome: 'wrong', selectedIndex: 0, correctIndex: 1 }],
};

beforeEach(async () => {
  mockApiRoute('GET /quiz-attempts/{id}', ATTEMPT);
  mockApiRoute(START_ROUTE, { ...QUESTION, remainingMs: 15_000 });
  mockApiRoute(ANSWER_ROUTE, ANSWERED_ATTEMPT);
  await renderScreen(<AttemptScreen attemptId={ATTEMPT.id} />, { user: createCurrentUser() });
  await screen.findByText(QUESTION.text);
});

function getSentAnswers() {
  return getApiRequests(ANSWER_ROUTE).map(({ body }) => body?.selectedIndex);
}

it('marks the selected and the correct option after a wrong answer', async () => {
  await pressButton('Lucas');

  expect(await screen.findByRole('button', { name: 'Wrong answer: Lucas' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Correct answer: Spielberg' })).toBeDisabled();
});

it('does not start the next question during feedback', async () => {
  await pressButton('Lucas');

  await advanceTime(FEEDBACK_DURATION_MS - 1);

  expect(getApiRequests(START_ROUTE)).toHaveLength(1);
});

it('times out when the deadline passes while timers are paused', async () => {
  jest.setSystemTime(Date.now() + 60_000);

  await advanceTime(1_000);

  expect(getSentAnswers()).toEqual([null]);
});

it('resends the same option after a lost connection', async () => {
  mockApiRoute(ANSWER_ROUTE, throwNetworkError);
  await pressButton('Lucas');
  await screen.findByText(/You’re offline/);
  mockApiRoute(ANSWER_ROUTE, ANSWERED_ATTEMPT);

  await pressButton('Retry');

  expect(await screen.findByText('Not quite')).toBeOnTheScreen();
  expect(new Set(getSentAnswers())).toEqual(new Set([0]));
});

it('continues on Retry when the next question did not load', async () => {
  mockApiRoute(START_ROUTE, throwNetworkError);
  await pressButton('Lucas');
  await advanceTime(FEEDBACK_DURATION_MS);
  await screen.findByText(/You’re offline/);
  mockApiRoute(START_ROUTE, { ...QUESTION, remainingMs: 15_000 });

  await pressButton('Retry');

  expect(await screen.findByText('Question 2 of 10')).toBeOnTheScreen();
});
