import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/lib/device/viewCapture';

/** html2canvas garbles text under a scaled ancestor, so this captures a copy behind the page. */
async function captureElement(element: unknown): Promise<string> {
  if (!(element instanceof HTMLElement)) throw new Error('viewRef has no mounted element');

  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = `position: fixed; top: 0; z-index: -1; width: ${element.offsetWidth}px`;
  container.append(element.cloneNode(true));
  try {
    return await captureRef({ current: container }, { format: 'png', result: 'data-uri' });
  } finally {
    container.remove();
  }
}

/** A browser has no temporary files, so the image is a data URI. */
export const browserViewCapture: ViewCapture = {
  capturePng: (viewRef) => captureElement(viewRef.current),
};
