import { getApiBaseUrl } from './baseUrl';

/** Returns the public link to the screen at `routePath`, such as `/lists/<id>`. */
export function getShareUrl(routePath: `/${string}`): string {
  return `${getApiBaseUrl()}/share${routePath}`;
}
