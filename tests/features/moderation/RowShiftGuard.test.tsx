import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { RowShiftGuard } from '@/features/moderation/RowShiftGuard';
import { advanceTime } from '@/tests/support/renderScreen';

it.each([
  { delayMs: 200, pressCount: 0 },
  { delayMs: 600, pressCount: 1 },
])(
  'passes $pressCount presses $delayMs ms after a row has left',
  async ({ delayMs, pressCount }) => {
    jest.useFakeTimers();
    const onPress = jest.fn();
    const button = <Button label="Approve" onPress={onPress} />;
    render(<RowShiftGuard rows={[{ id: 'first' }, { id: 'second' }]}>{button}</RowShiftGuard>);
    screen.rerender(<RowShiftGuard rows={[{ id: 'second' }]}>{button}</RowShiftGuard>);
    await advanceTime(delayMs);

    fireEvent.press(screen.getByText('Approve'));

    expect(onPress).toHaveBeenCalledTimes(pressCount);
  },
);
