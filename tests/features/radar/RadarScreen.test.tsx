import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { RadarScreen } from '@/features/radar/RadarScreen';
import { rateTitle } from '@/features/ratings/actions';
import type { Schemas } from '@/lib/api/types';
import { createUserWithLists } from '@/tests/features/lists/factories';
import { createTitleSummary } from '@/tests/support/factories';
import { mockApiRoute } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

import { createRatedItems, repeatScore } from './factories';

const GENRES: Schemas['Genre'][] = ['crime', 'drama', 'war'];
const suggestedTitle = createTitleSummary({ name: 'Roma', genres: ['drama'] });

async function renderRadar({ genreCount = 3, fontScale = 1 } = {}) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  mockApiRoute('GET /suggestions', { topRated: [suggestedTitle], popular: [] });
  const watched = createRatedItems(GENRES.slice(0, genreCount), repeatScore(4, 10));
  const result = await renderScreen(<RadarScreen />, { user: createUserWithLists({ watched }) });
  await screen.findByRole('button', { name: 'Roma' });
  return result;
}

async function shareImage() {
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share image' }));
  await advanceTime(0);
}

it.each([
  { genreCount: 3, fontScale: 1, barCount: 0 },
  { genreCount: 2, fontScale: 1, barCount: 2 },
  { genreCount: 3, fontScale: 2, barCount: 3 },
])(
  'draws $barCount bars for $genreCount genres at fontScale=$fontScale',
  async ({ barCount, ...options }) => {
    await renderRadar(options);

    expect(screen.queryAllByRole('progressbar')).toHaveLength(barCount);
  },
);

it('says why a title is suggested', async () => {
  await renderRadar();

  expect(screen.getByText('You give 4.0 to Drama')).toBeOnTheScreen();
});

it('drops a suggestion that is rated offline', async () => {
  await renderRadar();
  await setIsOnline(false);

  rateTitle(suggestedTitle, 5);

  expect(await screen.findByText('You’ve seen it all')).toBeOnTheScreen();
});

it('hands the captured image to the share sheet', async () => {
  const { adapters } = await renderRadar();
  jest.mocked(adapters.viewCapture.capturePng).mockResolvedValue('file:///radar.png');

  await shareImage();

  expect(adapters.shareSheet.shareFile).toHaveBeenCalledWith({
    uri: 'file:///radar.png',
    mimeType: 'image/png',
  });
});

it('reports a failed capture', async () => {
  const { adapters } = await renderRadar();
  jest.mocked(adapters.viewCapture.capturePng).mockRejectedValue(new Error('Capture failed'));

  await shareImage();

  expect(await screen.findByText('The image couldn’t be shared. Try again.')).toBeOnTheScreen();
});
