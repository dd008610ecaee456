import { fireEvent, screen } from '@testing-library/react-native';

import { TitlePicker } from '@/features/titles/TitlePicker';
import { createTitleSummary } from '@/tests/support/factories';
import { mockApiRoute } from '@/tests/support/fakeApi';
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
