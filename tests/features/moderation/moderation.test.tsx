import { fireEvent, screen } from '@testing-library/react-native';

import { ContentMenu } from '@/features/contents/ContentMenu';
import { ModerationScreen } from '@/features/moderation/ModerationScreen';
import type { CaseSummary } from '@/features/moderation/queries';
import { SuspendSheet } from '@/features/moderation/SuspendSheet';
import { ReportSheet } from '@/features/reports/ReportSheet';
import { createCurrentUser } from '@/tests/support/factories';
import { createErrorResponse, getApiRequests, mockApiRoute } from '@/tests/support/fakeApi';
import { renderScreen, setIsOnline } from '@/tests/support/renderScreen';

const author = createCurrentUser({ id: 'author-id' });
const staff = createCurrentUser({ role: 'staff' });
const content = { id: 'content-id', author, isHidden: false };
const moderationCase: CaseSummary = {
  id: 'case-id',
  targetType: 'comment',
  targetId: content.id,
  openedAt: '2026-07-20T12:00:00Z',
  isHidden: false,
  isAutoHidden: false,
  reasons: [{ reason: 'spam', count: 2 }],
  author,
  isAuthorSuspended: false,
  heading: null,
  body: 'Free streams here',
  spoiler: false,
  imageUrl: null,
  videoUrl: null,
  titles: [],
};

function mockQueue(items: CaseSummary[]) {
  mockApiRoute('GET /moderation/cases', { items, nextCursor: null });
}

it("offers Report on another user's content", async () => {
  await renderScreen(<ContentMenu content={content} type="comment" />, { user: staff });

  fireEvent.press(screen.getByLabelText('More options'));

  expect(screen.getByText('Report')).toBeVisible();
});

it('offers no Report on own content', async () => {
  await renderScreen(<ContentMenu content={content} type="comment" />, { user: author });

  expect(screen.queryByLabelText('More options')).toBeNull();
});

it('disables sending a report while offline', async () => {
  await renderScreen(<ReportSheet target={moderationCase} />, { user: staff });
  fireEvent.press(screen.getByText('Spam'));

  await setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('shows a member no queue', async () => {
  await renderScreen(<ModerationScreen />, { user: author });

  expect(screen.getByText('For moderators only')).toBeVisible();
});

it('undoes a decision after its row has left the queue', async () => {
  mockQueue([moderationCase]);
  mockApiRoute('POST /moderation/cases/{id}/decisions', {
    id: 'decision-id',
    action: 'hide',
    isUndoable: true,
  });
  mockApiRoute('POST /moderation/decisions/{id}/undo', {});
  await renderScreen(<ModerationScreen />, { user: staff });
  const hideButton = await screen.findByText('Hide');
  mockQueue([]);
  fireEvent.press(hideButton);
  await screen.findByText('All clear');

  fireEvent.press(screen.getByText('Undo'));

  await screen.findByText('Decision undone');
  expect(getApiRequests('POST /moderation/decisions/{id}/undo')).toHaveLength(1);
});

it('removes a case that another moderator has decided', async () => {
  mockQueue([moderationCase]);
  mockApiRoute(
    'POST /moderation/cases/{id}/decisions',
    createErrorResponse(409, 'already_decided'),
  );
  await renderScreen(<ModerationScreen />, { user: staff });
  const dismissButton = await screen.findByText('Dismiss');
  mockQueue([]);

  fireEvent.press(dismissButton);

  expect(await screen.findByText('All clear')).toBeVisible();
});

it('suspends a reported profile after a confirmation', async () => {
  mockQueue([{ ...moderationCase, targetType: 'profile', targetId: author.id }]);
  mockApiRoute('GET /users/{id}', author);
  mockApiRoute('POST /moderation/suspensions', { id: 'decision-id', action: 'suspend' });
  const routes = { 'sheets/suspend/[userId]': () => <SuspendSheet userId={author.id} /> };
  await renderScreen(<ModerationScreen />, { user: staff, routes });
  fireEvent.press(await screen.findByText('Suspend'));
  await screen.findByText('Cancel');

  fireEvent.press(screen.getByText('Suspend'));

  expect(await screen.findByText('Account suspended')).toBeOnTheScreen();
});
