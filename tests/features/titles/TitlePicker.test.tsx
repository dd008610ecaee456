import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TitlePicker } from '@/features/titles/TitlePicker';
import { createCurrentUser, createTitleSummary } from '@/tests/support/factories';
import { getApiRequests, mockApiRoute, throwNetworkError } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

const coco = createTitleSummary({ name: 'Coco' });
const roma = createTitleSummary({ name: 'Roma' });
const onSelect = jest.fn();
const onDeselect = jest.fn();
const onClose = jest.fn();

async function renderPicker(selection?: { titleIds: string[]; maxCount: number }) {
  mockApiRoute('GET /starter-titles', { items: [coco], nextCursor: null });
  mockApiRoute('GET /titles', { items: [roma], nextCursor: null });
  await renderScreen(
    <TitlePicker
      heading="Add titles"
      selection={selection && { ...selection, onDeselect }}
      onSelect={onSelect}
      onClose={onClose}
    />,
    { user: createCurrentUser() },
  );
}

it('selects a title found by search', async () => {
  await renderPicker();
  fireEvent.changeText(screen.getByRole('searchbox'), 'rom');

  fireEvent.press(await screen.findByText('Roma'));

  expect(onSelect).toHaveBeenCalledWith(roma);
});

it('closes after a single selection', async () => {
  await renderPicker();

  fireEvent.press(await screen.findByText('Coco'));

  expect(onClose).toHaveBeenCalled();
});

it('stays open while selecting several titles', async () => {
  await renderPicker({ titleIds: [], maxCount: 2 });

  fireEvent.press(await screen.findByText('Coco'));

  expect(onSelect).toHaveBeenCalledWith(coco);
  expect(onClose).not.toHaveBeenCalled();
});

it('deselects a selected title', async () => {
  await renderPicker({ titleIds: [coco.id], maxCount: 1 });

  fireEvent.press(await screen.findByText('Coco'));

  expect(onDeselect).toHaveBeenCalledWith(coco);
});

it('selects nothing beyond maxCount', async () => {
  await renderPicker({ titleIds: [roma.id], maxCount: 1 });

  fireEvent.press(await screen.findByText('Coco'));

  expect(onSelect).not.toHaveBeenCalled();
});

describe('adding a missing title', () => {
  const limite = createTitleSummary({ name: 'Limite' });

  async function openAddTitleSheet(searchText: string, nearMatches: object[] = []) {
    mockApiRoute('GET /catalog/near-matches', { items: nearMatches, nextCursor: null });
    await renderPicker();
    fireEvent.changeText(screen.getByRole('searchbox'), searchText);
    fireEvent.press(await screen.findByRole('button', { name: 'Can’t find it? Add it' }));
  }

  async function submitTitle() {
    fireEvent.press(await screen.findByRole('button', { name: 'Add title', busy: false }));
  }

  beforeEach(() => mockApiRoute('POST /titles', limite));

  it('selects the added title', async () => {
    await openAddTitleSheet('Limite');

    await submitTitle();

    await waitFor(() => expect(onSelect).toHaveBeenCalledWith(limite));
  });

  it('takes the name and the year from the search text', async () => {
    await openAddTitleSheet('Limite (1931)');

    await submitTitle();

    await waitFor(() =>
      expect(getApiRequests('POST /titles')[0]?.body).toEqual({
        name: 'Limite',
        kind: 'movie',
        year: 1931,
      }),
    );
  });

  it('selects a near match instead', async () => {
    await openAddTitleSheet('Koko', [coco]);

    fireEvent.press(await screen.findByText('Coco'));

    expect(onSelect).toHaveBeenCalledWith(coco);
  });

  it('explains an invalid year', async () => {
    await openAddTitleSheet('Limite (1031)');

    await submitTitle();

    expect(screen.getByText('Enter a year from 1870 to 2100.')).toBeOnTheScreen();
  });

  it('offers Retry when the server is unreachable', async () => {
    mockApiRoute('POST /titles', throwNetworkError);
    await openAddTitleSheet('Limite');

    await submitTitle();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
