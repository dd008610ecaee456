import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createEmptyDraft } from '@/features/article-editor/draft';
import { EditorScreen } from '@/features/article-editor/EditorScreen';
import { BRIDGE_MESSAGE_TYPE, type EditorContent } from '@/features/article-editor/protocol';
import { AUTOSAVE_DELAY_MS } from '@/features/drafts/useAutosave';
import { queryClient } from '@/lib/api/queryClient';
import { readStoredMutations } from '@/lib/offline/mutationStorage';
import { createCurrentUser } from '@/tests/support/factories';
import { createErrorResponse, getApiRequests, mockApiRoute } from '@/tests/support/fakeApi';
import { postWebViewMessage } from '@/tests/support/FakeWebView';
import { advanceTime, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

const user = createCurrentUser();
const draft = {
  ...createEmptyDraft('article-id'),
  title: 'Roma',
  bodyHtml: '<p>Water</p>',
  updatedAt: '2026-07-20T12:00:00.000Z',
};

async function loadPage() {
  fireEvent(await screen.findByTestId('article-editor'), 'load');
  await advanceTime(0);
}

async function renderEditor() {
  mockApiRoute('GET /articles/{id}/draft', draft);
  mockApiRoute('PUT /articles/{id}', ({ body }) => ({ ...draft, ...body }));
  await renderScreen(<EditorScreen articleId={draft.id} />, { user });
  await loadPage();
}

function typeInPage(changes: Partial<EditorContent>) {
  const data = JSON.stringify({
    type: BRIDGE_MESSAGE_TYPE,
    data: { name: 'contentChanged', changes },
  });
  fireEvent(screen.getByTestId('article-editor'), 'message', { nativeEvent: { data } });
}

function getLoadedContent(): EditorContent {
  const messages = postWebViewMessage.mock.calls.map(([json]) => JSON.parse(json));
  return messages.findLast(({ name }) => name === 'setContent').data.content;
}

async function refetchDraft(bodyHtml: string) {
  mockApiRoute('GET /articles/{id}/draft', { ...draft, bodyHtml });
  await act(() => queryClient.refetchQueries());
  await advanceTime(0);
}

it('saves only the changed field', async () => {
  await renderEditor();

  typeInPage({ title: 'Roma again' });
  await advanceTime(AUTOSAVE_DELAY_MS);

  await screen.findByText('Saved');
  expect(getApiRequests('PUT /articles/{id}').map(({ body }) => body)).toEqual([
    { title: 'Roma again' },
  ]);
});

it('saves during continuous typing', async () => {
  await renderEditor();
  await setIsOnline(false);

  typeInPage({ title: 'Roma a' });
  await advanceTime(AUTOSAVE_DELAY_MS - 1);
  typeInPage({ title: 'Roma ag' });
  await advanceTime(1);

  expect(screen.getByText('Saved on this phone')).toBeVisible();
});

it('saves at once when the app leaves the foreground', async () => {
  await renderEditor();
  await setIsOnline(false);
  typeInPage({ title: 'Roma again' });

  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('background');
  });

  expect(await readStoredMutations(user.id)).toMatchObject([
    { payload: { changes: { title: 'Roma again' } } },
  ]);
});

it('says so when the phone cannot store a change', async () => {
  await renderEditor();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  typeInPage({ title: 'Roma again' });

  expect(await screen.findByText('Not saved')).toBeVisible();
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'restores the text after %s',
  async (eventName) => {
    await renderEditor();
    typeInPage({ bodyHtml: '<p>Water and waves</p>' });

    fireEvent(screen.getByTestId('article-editor'), eventName);
    await loadPage();

    expect(getLoadedContent()).toEqual({ title: 'Roma', bodyHtml: '<p>Water and waves</p>' });
  },
);

it('keeps one copy, the newest, of a body that the server refuses', async () => {
  await renderEditor();
  mockApiRoute('PUT /articles/{id}', createErrorResponse(413, 'payload_too_large'));

  for (const bodyHtml of ['<p>Long</p>', '<p>Longer</p>']) {
    typeInPage({ bodyHtml });
    await advanceTime(AUTOSAVE_DELAY_MS);
    await screen.findByText('That’s too large to send.');
  }
  await loadPage();

  expect(getLoadedContent().bodyHtml).toBe('<p>Longer</p>');
  expect(await readStoredMutations(user.id)).toHaveLength(1);
});

it("shows another device's newer text before the first edit", async () => {
  await renderEditor();

  await refetchDraft('<p>From the tablet</p>');

  expect(getLoadedContent().bodyHtml).toBe('<p>From the tablet</p>');
});

it('never replaces text that is being edited', async () => {
  await renderEditor();
  typeInPage({ title: 'Roma again' });

  await refetchDraft('<p>From the tablet</p>');

  expect(getLoadedContent().bodyHtml).toBe(draft.bodyHtml);
});
