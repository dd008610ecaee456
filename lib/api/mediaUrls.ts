import { PixelRatio } from 'react-native';

import { getApiBaseUrl } from './baseUrl';

const MAX_IMAGE_WIDTH_PX = 1280;
const IMAGE_WIDTHS_PX = [180, 360, 720, MAX_IMAGE_WIDTH_PX];

/** Makes a server-relative `path` absolute. Absolute and `file:` URLs are returned unchanged. */
export function resolveMediaUrl(path: string): string {
  return path.startsWith('/') ? `${getApiBaseUrl()}${path}` : path;
}

/** Returns the URL of the smallest rendition that covers `displayWidth` points on this screen. */
export function resolveImageUrl(path: string, displayWidth: number): string {
  if (!path.startsWith('/')) return path;

  const requiredWidthPx = PixelRatio.getPixelSizeForLayoutSize(displayWidth);
  const widthPx = IMAGE_WIDTHS_PX.find((width) => width >= requiredWidthPx) ?? MAX_IMAGE_WIDTH_PX;
  const separator = path.includes('?') ? '&' : '?';
  return `${resolveMediaUrl(path)}${separator}width=${widthPx}`;
}
