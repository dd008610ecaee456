import { createPrivateKey } from 'node:crypto';
import { constants } from 'node:http2';

import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';

import { PUSH_TIMEOUT_MS, signJwt, type PushMessage, type PushSender } from './push.ts';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const ASSERTION_LIFETIME_SECONDS = 3600;
const RENEWAL_MARGIN_SECONDS = 300;
/** The channel that the app creates. */
const ANDROID_CHANNEL_ID = 'activity';

/** The fields of a Google service account's JSON key file that sending needs. */
export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key_id: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});
const errorResponseSchema = z.object({
  error: z.object({ message: z.string(), details: z.array(errorDetailSchema).default([]) }),
});

interface FcmOptions {
  url: string;
  serviceAccount: z.infer<typeof serviceAccountSchema>;
}

/** INVALID_ARGUMENT alone does not count, because a faulty payload has that code too. */
function isInvalidTokenError(responseBody: string): boolean {
  const { message, details } = errorResponseSchema.parse(JSON.parse(responseBody)).error;
  return (
    message.includes('not a valid FCM registration token') ||
    details.some(
      ({ errorCode, fieldViolations }) =>
        errorCode === 'UNREGISTERED' ||
        fieldViolations.some(({ field }) => field === 'message.token'),
    )
  );
}

function createPayload(token: string, { title, body, path, collapseKey }: PushMessage): string {
  return JSON.stringify({
    message: {
      token,
      notification: { title, body },
      data: { path },
      android: { notification: { tag: collapseKey, channel_id: ANDROID_CHANNEL_ID } },
    },
  });
}

export function createFcmSender({ url, serviceAccount }: FcmOptions): PushSender {
  const key = createPrivateKey(serviceAccount.private_key);
  const sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, url);
  let accessToken: { value: string; renewAt: number } | undefined;

  async function getAccessToken(): Promise<string> {
    const now = getUnixTime(Date.now());
    if (accessToken && now < accessToken.renewAt) return accessToken.value;

    const claims = {
      iss: serviceAccount.client_email,
      scope: OAUTH_SCOPE,
      aud: serviceAccount.token_uri,
      iat: now,
      exp: now + ASSERTION_LIFETIME_SECONDS,
    };
    const response = await fetch(serviceAccount.token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: signJwt({ alg: 'RS256', kid: serviceAccount.private_key_id }, claims, key),
      }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`token_uri answered status=${response.status}: ${await response.text()}`);
    }
    const grant = tokenResponseSchema.parse(await response.json());
    accessToken = {
      value: grant.access_token,
      renewAt: now + grant.expires_in - RENEWAL_MARGIN_SECONDS,
    };
    return accessToken.value;
  }

  return {
    async sendPush(deviceToken, message) {
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${await getAccessToken()}`,
          'Content-Type': 'application/json',
        },
        body: createPayload(deviceToken, message),
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      const body = await response.text();
      if (response.ok) return 'sent';

      if (response.status === constants.HTTP_STATUS_UNAUTHORIZED) accessToken = undefined;
      const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
      if (isJson && isInvalidTokenError(body)) return 'invalidToken';
      throw new Error(`FCM answered status=${response.status}: ${body}`);
    },
  };
}
