import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';

import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import type { PickedVideo } from '@/lib/device/videoPicker';
import { translate } from '@/lib/i18n/translate';

import type { Clip } from './uploadVideo';
import { getDurationError, getSizeError } from './videoLabels';

/** Calls `onPicked` with a clip that is within the limits, and sets `errorMessage` for any other. */
export function useClipPicker(onPicked: (clip: Clip) => void) {
  const { fileAccess, videoPicker } = useDeviceAdapters();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isLoading, setIsLoading] = useState(false);

  async function validateVideo({ uri, durationMs }: PickedVideo): Promise<void> {
    const durationSec = durationMs && Math.round(durationMs / millisecondsInSecond);
    const sizeBytes = await fileAccess.getSizeBytes(uri);
    const limitError = getDurationError(durationSec) ?? getSizeError(sizeBytes);
    setErrorMessage(limitError);
    if (!limitError) onPicked({ uri, sizeBytes, durationSec });
  }

  async function loadClip(selection: Promise<PickedVideo | null>): Promise<void> {
    setIsLoading(true);
    setIsCameraDenied(false);
    setErrorMessage(null);
    try {
      const video = await selection;
      if (video) await validateVideo(video);
    } catch {
      setErrorMessage(translate('videos.errors.video_file_unavailable'));
    } finally {
      setIsLoading(false);
    }
  }

  async function recordClip(): Promise<void> {
    if (await videoPicker.requestCameraPermission()) {
      await loadClip(videoPicker.recordVideo());
    } else {
      setIsCameraDenied(true);
      setErrorMessage(translate('videos.clip.cameraDenied'));
    }
  }

  return {
    errorMessage,
    isCameraDenied,
    /** The system may take a while to export a video or to download it from the cloud. */
    isLoading,
    pickClip: () => void loadClip(videoPicker.pickVideo()),
    recordClip: () => void recordClip(),
    openSettings: () => void videoPicker.openSettings(),
  };
}
