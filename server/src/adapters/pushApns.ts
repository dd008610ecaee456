import { createPrivateKey } from 'node:crypto';
import { connect, constants, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text as readText } from 'node:stream/consumers';

import { getUnixTime } from 'date-fns/getUnixTime';

import { PUSH_TIMEOUT_MS, signJwt, type PushMessage, type PushSender } from './push.ts';

/** APNs refuses a provider token older than 60 minutes, and one renewed within 20. */
const PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60;

interface ApnsOptions {
  url: string;
  /** The PEM text of the .p8 file. */
  privateKey: string;
  keyId: string;
  teamId: string;
  /** The app's bundle identifier. */
  topic: string;
}

function createPayload({ title, body, path, badgeCount }: PushMessage): string {
  // expo-notifications passes the top-level `body` object to the app as `content.data`.
  return JSON.stringify({
    aps: { alert: { title, body }, badge: badgeCount, sound: 'default' },
    body: { path },
  });
}

async function sendRequest(
  session: ClientHttp2Session,
  headers: OutgoingHttpHeaders,
  payload: string,
) {
  const response = { status: 0, body: '' };
  try {
    const stream = session.request(headers, { signal: AbortSignal.timeout(PUSH_TIMEOUT_MS) });
    stream.on('response', (responseHeaders) => {
      response.status = Number(responseHeaders[':status']);
    });
    response.body = await readText(stream.end(payload));
    return response;
  } catch (error) {
    // The connection may be half-open, so the retry must not reuse it.
    session.destroy();
    throw error;
  }
}

export function createApnsSender(options: ApnsOptions): PushSender {
  const key = createPrivateKey(options.privateKey);
  let providerToken = { value: '', issuedAt: 0 };
  let session: ClientHttp2Session | undefined;

  function getProviderToken(): string {
    const now = getUnixTime(Date.now());
    if (now - providerToken.issuedAt >= PROVIDER_TOKEN_LIFETIME_SECONDS) {
      const value = signJwt(
        { alg: 'ES256', kid: options.keyId },
        { iss: options.teamId, iat: now },
        key,
      );
      providerToken = { value, issuedAt: now };
    }
    return providerToken.value;
  }

  /** APNs treats a connection per message as abuse, so one is kept open. */
  function getSession(): ClientHttp2Session {
    if (!session || session.closed || session.destroyed) {
      session = connect(options.url);
      session.on('error', () => {
        // Each open stream fails with the same error.
      });
      session.unref();
    }
    return session;
  }

  return {
    async sendPush(deviceToken, message) {
      const headers = {
        ':method': 'POST',
        ':path': `/3/device/${deviceToken}`,
        authorization: `bearer ${getProviderToken()}`,
        'apns-topic': options.topic,
        'apns-push-type': 'alert',
        'apns-collapse-id': message.collapseKey,
      };
      const { status, body } = await sendRequest(getSession(), headers, createPayload(message));

      if (status === constants.HTTP_STATUS_OK) return 'sent';
      if (status === constants.HTTP_STATUS_GONE || body.includes('"BadDeviceToken"'))
        return 'invalidToken';
      throw new Error(`APNs answered status=${status}: ${body}`);
    },
  };
}
