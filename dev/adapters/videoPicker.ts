import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import { nativeVideoPicker, type PickedVideo, type VideoPicker } from '@/lib/device/videoPicker';

/** In a browser, expo-image-picker reports seconds, and Infinity for a streamed recording. */
function correctDuration(video: PickedVideo | null): PickedVideo | null {
  if (!video?.durationMs) return video;
  const durationMs = secondsToMilliseconds(video.durationMs);
  return { ...video, durationMs: Number.isFinite(durationMs) ? durationMs : null };
}

export const browserVideoPicker: VideoPicker = {
  ...nativeVideoPicker,
  pickVideo: () => nativeVideoPicker.pickVideo().then(correctDuration),
  recordVideo: () => nativeVideoPicker.recordVideo().then(correctDuration),
};
