import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/lib/device/viewCapture';

/** html2canvas finds the text baseline with an inline image, which Tailwind's reset makes a block. */
const BASELINE_STYLE = 'body > div > img { display: inline; }';

/** html2canvas garbles text under a scaled ancestor, so this captures a copy behind the page. */
async function captureElement(element: unknown): Promise<string> {
  if (!(element instanceof HTMLElement)) throw new Error('viewRef has no mounted element');

  const container = document.body.appendChild(document.createElement('div'));
  const style = Object.assign(document.createElement('style'), { textContent: BASELINE_STYLE });
  container.style.cssText = `position: fixed; top: 0; z-index: -1; width: ${element.offsetWidth}px`;
  container.append(style, element.cloneNode(true));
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
