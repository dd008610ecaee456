import { fireEvent, screen } from '@testing-library/react-native';

import { rateTitle } from '@/features/ratings/actions';
import { PendingEditsSheet } from '@/features/sync/PendingEditsSheet';
import { QueuedEditRow } from '@/features/sync/QueuedEditRow';
import type { MutationDefinition, QueuedMutation } from '@/lib/offline/mutationDefinition';
import {
  createListItem,
  createUserWithLists,
  createWatchedState,
} from '@/tests/features/lists/factories';
import { createErrorResponse, getApiRequests, mockApiRoute } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

const item = createListItem({ name: 'Roma' }, { score: 4 });

async function renderFailedRating() {
  mockApiRoute('PUT /ratings/{titleId}', createErrorResponse(404, 'not_found'));
  await renderScreen(<PendingEditsSheet />, { user: createUserWithLists() });
  rateTitle(item.title, 4);
  await screen.findByText('Not saved');
}

it('gives the reason for a failed edit', async () => {
  await renderFailedRating();

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

it.each([
  { name: 'Retry', expectedRequestCount: 2 },
  { name: 'Discard', expectedRequestCount: 1 },
])('resolves a failed edit with $name', async ({ name, expectedRequestCount }) => {
  await renderFailedRating();
  mockApiRoute('PUT /ratings/{titleId}', createWatchedState(item));

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(getApiRequests('PUT /ratings/{titleId}')).toHaveLength(expectedRequestCount);
});

describe('a failed edit with typed text', () => {
  const definition: MutationDefinition<string> = {
    kind: 'test.draft',
    sendRequest: jest.fn(),
    getAffectedQueryKeys: () => [],
    writeResult: jest.fn(),
    describeEdit: () => ({ subject: 'Roma', action: 'Save draft' }),
    getTypedText: (body) => body,
  };
  const mutation: QueuedMutation = {
    id: 'id',
    userId: 'user',
    sequenceNumber: 1,
    kind: definition.kind,
    payload: 'Every frame is a memory.',
    createdAt: 0,
    serverErrorCount: 0,
    failureCode: 'edit_superseded',
  };

  beforeEach(() => renderScreen(<QueuedEditRow mutation={mutation} definition={definition} />));

  it('offers the text for copying', () => {
    expect(screen.getByText('Every frame is a memory.')).toHaveProp('selectable', true);
  });

  it('asks before it is discarded', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

    expect(screen.getByRole('button', { name: 'Delete this text' })).toBeOnTheScreen();
  });
});
