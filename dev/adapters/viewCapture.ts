import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/lib/device/viewCapture';

/** A browser has no temporary files, so the image is a data URI. */
export const browserViewCapture: ViewCapture = {
  capturePng: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
};
