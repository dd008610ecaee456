let apiBaseUrl: string | undefined;

/** Called by the entry point before the first render. */
export function setApiBaseUrl(url: string): void {
  apiBaseUrl = url.replace(/\/$/, '');
}

export function getApiBaseUrl(): string {
  if (apiBaseUrl === undefined) {
    throw new Error('apiBaseUrl is undefined: the entry point must call setApiBaseUrl');
  }
  return apiBaseUrl;
}
