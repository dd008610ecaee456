import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { OptionSheet } from '@/components/OptionSheet';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/showToast';
import { renderScreen } from '@/tests/support/renderScreen';

function DeletionPrompt() {
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) return null;
  return (
    <ConfirmSheet
      title="Delete this list?"
      message="This cannot be undone."
      confirmLabel="Delete"
      onConfirm={() => showToast({ message: 'List deleted' })}
      onClose={() => setIsOpen(false)}
    />
  );
}

it.each([
  { buttonName: 'Delete', expectedEvents: ['close', 'confirm'] },
  { buttonName: 'Cancel', expectedEvents: ['close'] },
])(
  'emits $expectedEvents when $buttonName is pressed in a confirmation',
  async ({ buttonName, expectedEvents }) => {
    const events: string[] = [];
    await renderScreen(
      <ConfirmSheet
        title="Delete this list?"
        message="This cannot be undone."
        confirmLabel="Delete"
        onConfirm={() => events.push('confirm')}
        onClose={() => events.push('close')}
      />,
    );

    fireEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(events).toEqual(expectedEvents);
  },
);

it('reports the value of the pressed option', async () => {
  const onSelect = jest.fn();
  const options = [
    { value: 'name', label: 'Name' },
    { value: 'year', label: 'Year' },
  ];
  await renderScreen(
    <OptionSheet
      title="Sort"
      options={options}
      value="name"
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Year' }));

  expect(onSelect).toHaveBeenCalledWith('year');
});

it('closes when another route opens', async () => {
  const onClose = jest.fn();
  await renderScreen(<Sheet onClose={onClose}>{null}</Sheet>);

  act(() => router.push('/notifications'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps a toast that is shown as the sheet closes', async () => {
  await renderScreen(<DeletionPrompt />);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.getByText('List deleted')).toBeOnTheScreen();
});

it.each([{ title: 'Sort by' }, { label: 'Sort by' }])(
  'announces a sheet that opens with %j',
  async (nameProps) => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await renderScreen(<Sheet {...nameProps}>{null}</Sheet>);

    expect(announce).toHaveBeenCalledWith('Sort by');
  },
);
