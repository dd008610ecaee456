import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ViewCapture {
  /** Resolves to the URI of a PNG image of the view. */
  capturePng: (viewRef: RefObject<View | null>) => Promise<string>;
}

export const nativeViewCapture: ViewCapture = {
  // The file is not released, because the receiving app may read it later. The library deletes its
  // temporary files when the app exits.
  capturePng: (viewRef) => captureRef(viewRef, { format: 'png' }),
};
