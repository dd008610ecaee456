import { fireEvent, screen } from '@testing-library/react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { OptionSheet } from '@/components/OptionSheet';
import { renderScreen } from '@/tests/support/renderScreen';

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
