import { fireEvent, screen } from '@testing-library/react-native';

import { AddToListSheet } from '@/features/custom-lists/AddToListSheet';
import { EditListScreen } from '@/features/custom-lists/EditListScreen';
import { ListScreen } from '@/features/custom-lists/ListScreen';
import type { Schemas } from '@/lib/api/types';
import { createList, createListItem } from '@/tests/features/lists/factories';
import { createCurrentUser } from '@/tests/support/factories';
import { getApiRequests, mockApiRoute, stallRequest } from '@/tests/support/fakeApi';
import { pressButton, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

const LIST_ID = 'custom-list';
const user = createCurrentUser();
const coco = createListItem({ name: 'Coco' }, { note: 'Bring tissues.' });
const jaws = createListItem({ name: 'Jaws' });
const roma = createListItem({ name: 'Roma', year: 2018 });

function createCustomList(author: Schemas['CurrentUser'], fields: Partial<Schemas['List']>) {
  return createList(author, {
    id: LIST_ID,
    name: 'Favorites',
    template: 'blank',
    isSystem: false,
    ...fields,
  });
}

/** Serves one custom list of `user`, whose Watched holds only `roma`. */
function mockOwnList(fields: Partial<Schemas['List']> = {}, items = [coco, jaws]) {
  mockApiRoute('GET /lists', {
    items: [createCustomList(user, { itemCount: items.length, ...fields })],
  });
  mockApiRoute('GET /lists/{id}/items', ({ path }) => ({
    items: path.includes(LIST_ID) ? items : [roma],
  }));
  mockApiRoute('PATCH /lists/{id}', stallRequest);
}

async function renderEditor(fields: Partial<Schemas['List']> = {}) {
  mockOwnList(fields);
  const result = await renderScreen(<ListScreen listId={LIST_ID} />, {
    user,
    routes: { 'lists/[id]/edit': () => <EditListScreen listId={LIST_ID} /> },
  });
  await screen.findByText(coco.note);
  return result;
}

describe('the editor', () => {
  it('restores the position and note of a removed item on Undo', async () => {
    await renderEditor();
    await setIsOnline(false);
    await pressButton(/Bring tissues/);
    await pressButton(/Remove from list/);

    await pressButton('Undo');

    expect(await screen.findByLabelText('Reorder Coco, position 1')).toBeOnTheScreen();
    expect(screen.getByText(coco.note)).toBeOnTheScreen();
  });

  it('moves an item with a screen-reader action', async () => {
    await renderEditor();
    await setIsOnline(false);

    fireEvent(screen.getByLabelText('Reorder Jaws, position 2'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    expect(await screen.findByLabelText('Reorder Jaws, position 1')).toBeOnTheScreen();
  });

  it("suggests the watched titles of a year list's year", async () => {
    await renderEditor({ template: 'year', year: 2018 });

    expect(await screen.findByRole('button', { name: 'Add Roma' })).toBeOnTheScreen();
  });

  it('makes a private list public when it is shared', async () => {
    await renderEditor();
    await pressButton('More options');
    await pressButton(/Share$/);

    await pressButton('Make public and share');

    expect(getApiRequests('PATCH /lists/{id}')).toMatchObject([{ body: { isPublic: true } }]);
  });
});

describe('the form', () => {
  async function typeName(name: string) {
    await renderEditor();
    await pressButton('More options');
    await pressButton(/Edit list/);
    fireEvent.changeText(screen.getByLabelText('Name'), name);
  }

  it('sends only the changed fields', async () => {
    await typeName('Renamed');

    await pressButton('Save');

    expect(getApiRequests('PATCH /lists/{id}').map(({ body }) => body)).toEqual([
      { name: 'Renamed' },
    ]);
  });

  it('refuses a name over the limit', async () => {
    await typeName('x'.repeat(81));

    await pressButton('Save');

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await typeName('Renamed');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Add to list', () => {
  async function renderSheet({ title }: Schemas['ListItem']) {
    mockApiRoute('GET /titles/{id}', title);
    await renderScreen(<AddToListSheet titleId={title.id} />, { user });
  }

  it('checks the lists that contain the title', async () => {
    mockOwnList();

    await renderSheet(coco);

    expect(
      await screen.findByRole('checkbox', { name: /Favorites/, checked: true }),
    ).toBeOnTheScreen();
  });

  it('explains that item 501 does not fit', async () => {
    mockOwnList(
      {},
      Array.from({ length: 500 }, () => createListItem()),
    );
    await renderSheet(coco);

    fireEvent.press(await screen.findByRole('checkbox'));

    expect(await screen.findByText(/A list holds up to 500 titles/)).toBeOnTheScreen();
  });
});

it("opens the copy of another user's list", async () => {
  const source = createCustomList(createCurrentUser(), { id: 'source-list', isPublic: true });
  mockOwnList();
  mockApiRoute('GET /lists/{id}', { ...source, watchedCount: 0 });
  mockApiRoute('POST /lists/{id}/copy', createCustomList(user, { id: 'copied-list' }));
  await renderScreen(<ListScreen listId={source.id} />, { user });

  await pressButton('Copy list');

  expect(screen).toHavePathname('/lists/copied-list');
});
