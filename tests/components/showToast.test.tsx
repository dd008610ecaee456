import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { showToast } from '@/components/showToast';
import { renderScreen } from '@/tests/support/renderScreen';

it("runs a toast's action when it is pressed", async () => {
  const onPress = jest.fn();
  await renderScreen(<View />);
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
