export const DEFAULT_API_PORT = '4000';
export const DEFAULT_METRO_PORT = '8081';

/** Returns the address of the dev API, which runs on the same host as Metro. */
export function getDevApiUrl(metroHostname: string): string {
  return `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
