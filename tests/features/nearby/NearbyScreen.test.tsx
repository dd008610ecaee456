import { fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import NearbyRoute from '@/app/nearby';
import { saveLocation, useLocationStore } from '@/features/nearby/locationStore';
import { POSITION_TIMEOUT_MS } from '@/features/nearby/useDevicePosition';
import type { Geolocation } from '@/lib/device/geolocation';
import { createFakeGeolocation } from '@/tests/support/fakeAdapters';
import { getApiRequests, mockApiRoute, stallRequest } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

const LIMA = { id: 1, name: 'Lima', regionName: 'Lima', countryCode: 'PE' };
const COVERAGE = { city: LIMA, utcOffsetMinutes: -300, showtimeDates: [] };
const EMPTY_SCHEDULE = { date: null, items: [], theaters: [], titles: [] };

beforeEach(() => {
  useLocationStore.setState({ location: null, isRestored: true });
  mockApiRoute('GET /listings/coverage', COVERAGE);
  mockApiRoute('GET /showtimes', EMPTY_SCHEDULE);
});

async function requestPosition(readPosition?: Geolocation['readPosition']) {
  await renderScreen(<NearbyRoute />, {
    adapters: { geolocation: createFakeGeolocation(readPosition) },
  });
  fireEvent.press(screen.getByText('Use my location'));
  await advanceTime(0);
}

async function renderShowtimeInOneMinute() {
  const showtime = { theaterId: 'theater', titleId: null, titleName: 'Estreno', version: 'dubbed' };
  const startsAt = addMinutes(Date.now(), 1).toISOString();
  mockApiRoute('GET /showtimes', {
    ...EMPTY_SCHEDULE,
    date: '2099-01-20',
    theaters: [{ id: 'theater', name: 'Cine Colibrí', distanceKm: 2 }],
    items: [{ ...showtime, startsAt, localStartsAt: '2099-01-20T19:30:00' }],
  });
  saveLocation({ city: '1' });
  await renderScreen(<NearbyRoute />);
  await screen.findByText('Estreno');
}

it('does not ask for the permission before the user does', async () => {
  const { adapters } = await renderScreen(<NearbyRoute />);

  expect(adapters.geolocation.requestPermission).not.toHaveBeenCalled();
});

it('shows the city field when the position times out', async () => {
  await requestPosition(stallRequest);

  await advanceTime(POSITION_TIMEOUT_MS);

  expect(screen.getByLabelText('Enter your city')).toBeOnTheScreen();
});

it('sends rounded coordinates', async () => {
  await requestPosition(async () => ({ lat: -12.04318, lng: -77.02824 }));

  await screen.findByText('Lima, Peru');

  expect(getApiRequests('GET /showtimes')[0]?.query).toEqual({ lat: '-12.04', lng: '-77.03' });
});

it('shows the wall-clock time of the theater', async () => {
  await renderShowtimeInOneMinute();

  expect(screen.getByText(/7:30\sPM/)).toBeOnTheScreen();
});

it('hides a showtime that starts while it is on screen', async () => {
  await renderShowtimeInOneMinute();

  await advanceTime(minutesToMilliseconds(2));

  expect(screen.queryByText('Estreno')).toBeNull();
});

it('switches to the nearest covered city', async () => {
  mockApiRoute('GET /listings/coverage', { ...COVERAGE, nearestCityWithShowtimes: LIMA });
  saveLocation({ city: '2' });
  await renderScreen(<NearbyRoute />);

  fireEvent.press(await screen.findByText('Show Lima'));

  expect(useLocationStore.getState().location).toEqual({ city: '1' });
});

it('offers the catalog when no city has listings', async () => {
  mockApiRoute('GET /listings/coverage', { ...COVERAGE, nearestCityWithShowtimes: null });
  saveLocation({ city: '1' });

  await renderScreen(<NearbyRoute />);

  expect(await screen.findByText('Browse titles')).toBeOnTheScreen();
});
