import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { markWatched } from '@/features/ratings/actions';
import { createUserWithLists } from '@/tests/features/lists/factories';
import { createTitle } from '@/tests/support/factories';
import { renderScreen, setIsOnline } from '@/tests/support/renderScreen';

it.each([
  { width: 250, fontScale: 1, expected: 'You’re offline · 1 pending' },
  { width: 200, fontScale: 1, expected: '1 pending' },
  { width: 250, fontScale: 2, expected: '1 pending' },
])(
  'reads "$expected" at width=$width and fontScale=$fontScale',
  async ({ width, fontScale, expected }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    await renderScreen(<OfflineBanner />, { user: createUserWithLists() });
    await setIsOnline(false);
    await act(async () => markWatched(createTitle()));

    fireEvent(screen.getByRole('button'), 'layout', { nativeEvent: { layout: { width } } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
