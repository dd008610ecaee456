import { act, renderHook } from '@testing-library/react-native';

import type { QueuedMutation } from '@/lib/offline/mutationDefinition';
import { mutationQueueStore } from '@/lib/offline/mutationQueue';
import { useDeferredPendingMutations, usePendingMutations } from '@/lib/offline/useMutationQueue';

function isRating(mutation: QueuedMutation): boolean {
  return mutation.kind === 'rating.set';
}

function setPendingMutation(kind: string): void {
  const mutation: QueuedMutation = {
    id: 'mutation-1',
    userId: 'user-1',
    sequenceNumber: 1,
    kind,
    payload: {},
    createdAt: 0,
    serverErrorCount: 0,
    failureCode: null,
  };
  act(() => mutationQueueStore.setState({ pendingMutations: [mutation] }));
}

beforeEach(() => mutationQueueStore.setState(mutationQueueStore.getInitialState()));

describe('useDeferredPendingMutations', () => {
  it('renders a new mutation after usePendingMutations has', () => {
    const onRender = jest.fn();
    renderHook(() =>
      onRender(usePendingMutations(isRating).length, useDeferredPendingMutations(isRating).length),
    );
    onRender.mockClear();

    setPendingMutation('rating.set');

    expect(onRender.mock.calls).toEqual([
      [1, 0],
      [1, 1],
    ]);
  });

  it('keeps its result when a mutation does not match the predicate', () => {
    const { result } = renderHook(() => useDeferredPendingMutations(isRating));
    const initialMutations = result.current;

    setPendingMutation('list.update');

    expect(result.current).toBe(initialMutations);
  });
});
