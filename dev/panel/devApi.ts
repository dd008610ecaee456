import { getApiBaseUrl } from '@/lib/api/baseUrl';

interface TestLogin {
  email: string;
  description: string;
}

async function fetchDevJson<Body>(path: string): Promise<Body> {
  const response = await fetch(`${getApiBaseUrl()}${path}`);
  if (!response.ok) {
    throw new Error(`GET ${path} failed with status=${response.status}`);
  }
  return response.json();
}

export function fetchTestLogins() {
  return fetchDevJson<{ items: TestLogin[] }>('/dev/logins');
}

export function fetchLatestMail() {
  return fetchDevJson<{ email: string; code: string }>('/dev/mailbox');
}

export function fetchMail(email: string) {
  return fetchDevJson<{ code: string }>(`/dev/mailbox?email=${encodeURIComponent(email)}`);
}
