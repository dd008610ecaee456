import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AUTOSAVE_DELAY_MS } from '@/features/drafts/useAutosave';
import { ReviewEditorScreen } from '@/features/reviews/ReviewEditorScreen';
import type { Schemas } from '@/lib/api/types';
import { mutationQueueStore } from '@/lib/offline/mutationQueue';
import { createUserWithLists } from '@/tests/features/lists/factories';
import { createTitle } from '@/tests/support/factories';
import {
  createErrorResponse,
  getApiRequests,
  mockApiRoute,
  stallRequest,
} from '@/tests/support/fakeApi';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

import { createReview } from './factories';

const VALID_BODY = 'Better on a second viewing, and shorter too.';
const title = createTitle();
const review = createReview({ title });

function createDraft(fields: Partial<Schemas['ReviewDraft']> = {}): Schemas['ReviewDraft'] {
  return {
    title,
    titleId: title.id,
    status: 'draft',
    ratingScore: null,
    body: null,
    spoiler: null,
    updatedAt: '2026-07-20T12:00:00Z',
    ...fields,
  };
}

async function renderEditor({
  reviews = [],
  drafts = [],
}: { reviews?: Schemas['Review'][]; drafts?: Schemas['ReviewDraft'][] } = {}) {
  mockApiRoute('GET /titles/{id}', title);
  mockApiRoute('GET /reviews/{id}', review);
  mockApiRoute('GET /me/reviews', { items: reviews, nextCursor: null });
  mockApiRoute('GET /me/review-drafts', { items: drafts, nextCursor: null });
  mockApiRoute('PUT /titles/{id}/review', ({ body }) => ({ ...createDraft(), ...body }));
  await renderScreen(<ReviewEditorScreen titleId={title.id} />, { user: createUserWithLists() });
  return screen.findByLabelText('Your review');
}

function getPublishButton() {
  return screen.getByRole('button', { name: 'Publish' });
}

function getSavedChanges() {
  return getApiRequests('PUT /titles/{id}/review').map((request) => request.body);
}

it.each([
  ['1 more character to publish', { ratingScore: 4, body: '🎬'.repeat(19) }],
  ['2 characters too many', { ratingScore: 4, body: 'a'.repeat(5002) }],
  ['Add your stars to publish', { body: VALID_BODY }],
])('disables Publish with the hint "%s"', async (expectedHint, fields) => {
  await renderEditor({ drafts: [createDraft(fields)] });

  expect(getPublishButton()).toBeDisabled();
  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

it('takes the fields that a draft lacks from the published review', async () => {
  const bodyField = await renderEditor({
    reviews: [review],
    drafts: [createDraft({ spoiler: true })],
  });

  expect(bodyField).toHaveDisplayValue(review.body);
});

it('autosaves only the changed field', async () => {
  fireEvent.changeText(await renderEditor({ reviews: [review] }), VALID_BODY);

  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(getSavedChanges()).toEqual([{ body: VALID_BODY }]);
});

it('does not autosave during a publication', async () => {
  mockApiRoute('POST /titles/{id}/review/publish', stallRequest);
  fireEvent.changeText(await renderEditor({ reviews: [review] }), VALID_BODY);

  fireEvent.press(getPublishButton());
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(getSavedChanges()).toEqual([]);
});

it('saves the text as a draft when the publication fails', async () => {
  mockApiRoute('POST /titles/{id}/review/publish', createErrorResponse(500, 'internal_error'));
  fireEvent.changeText(await renderEditor({ reviews: [review] }), VALID_BODY);

  fireEvent.press(getPublishButton());
  await advanceTime(2 * AUTOSAVE_DELAY_MS);

  expect(getSavedChanges()).toEqual([{ body: VALID_BODY }]);
});

it("keeps text that lost to another device's edit as a failed change", async () => {
  const bodyField = await renderEditor();
  mockApiRoute('PUT /titles/{id}/review', createDraft({ body: 'Typed later on a tablet' }));

  fireEvent.changeText(bodyField, VALID_BODY);
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(mutationQueueStore.getState().failedMutations).toMatchObject([
    { payload: { changes: { body: VALID_BODY } } },
  ]);
});

describe('with the keyboard open on a small phone', () => {
  const initialWindow = Dimensions.get('window');

  function renderEditorAtFontScale(fontScale: number) {
    Dimensions.set({ window: { ...initialWindow, width: 320, fontScale } });
    jest.mocked(useKeyboardState).mockReturnValue(true);
    return renderEditor();
  }

  afterAll(() => {
    Dimensions.set({ window: initialWindow });
    jest.mocked(useKeyboardState).mockReturnValue(false);
  });

  it('shows Publish at the default text size', async () => {
    await renderEditorAtFontScale(1);

    expect(getPublishButton()).toBeOnTheScreen();
  });

  it('hides Publish at a large text size', async () => {
    await renderEditorAtFontScale(2);

    expect(screen.queryByRole('button', { name: 'Publish' })).not.toBeOnTheScreen();
  });

  it('dismisses the keyboard with Done at a large text size', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderEditorAtFontScale(2);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});
