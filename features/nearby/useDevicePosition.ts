import { useEffect, useRef, useState } from 'react';

import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import type { Coordinates, Geolocation } from '@/lib/device/geolocation';

import { saveLocation, useLocationStore } from './locationStore';

export const POSITION_TIMEOUT_MS = 10_000;
/** About one kilometer. A more exact position is never stored or sent. */
const COORDINATE_FRACTION_DIGITS = 2;

export interface DevicePosition {
  status: 'idle' | 'locating' | 'denied' | 'unavailable';
  requestPosition: () => void;
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_FRACTION_DIGITS));
}

/** Resolves to null on a timeout, and when location services are off. */
function readRoundedPosition(geolocation: Geolocation): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    geolocation
      .readPosition()
      .then(({ lat, lng }) => resolve({ lat: roundCoordinate(lat), lng: roundCoordinate(lng) }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

/** A position that arrives after unmounting is dropped: the user has chosen a city or left. */
export function useDevicePosition(onLocate: (position: Coordinates) => void): DevicePosition {
  const { geolocation } = useDeviceAdapters();
  const [status, setStatus] = useState<DevicePosition['status']>('idle');
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function locateDevice(): Promise<DevicePosition['status']> {
    if (!(await geolocation.requestPermission())) return 'denied';
    const position = await readRoundedPosition(geolocation);
    if (!position) return 'unavailable';
    if (isMountedRef.current) onLocate(position);
    return 'idle';
  }

  function requestPosition() {
    setStatus('locating');
    locateDevice().then(setStatus, () => setStatus('unavailable'));
  }

  return { status, requestPosition };
}

async function refreshSavedPosition(geolocation: Geolocation): Promise<void> {
  const { location } = useLocationStore.getState();
  if (!location || 'city' in location || !(await geolocation.hasPermission())) return;
  const position = await readRoundedPosition(geolocation);
  if (position && useLocationStore.getState().location === location) saveLocation(position);
}

/** Updates a remembered position on mount, without prompting. A chosen city is left alone. */
export function useSavedPositionRefresh(): void {
  const { geolocation } = useDeviceAdapters();
  useEffect(() => {
    void refreshSavedPosition(geolocation);
  }, [geolocation]);
}
