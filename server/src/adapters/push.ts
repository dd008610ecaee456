import { sign, type KeyObject } from 'node:crypto';

export const PUSH_TIMEOUT_MS = 10_000;

export interface PushMessage {
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
  /** A later message with the same key replaces this one on the device. */
  collapseKey: string;
  badgeCount: number;
}

export type PushResult = 'sent' | 'invalidToken';

export interface PushSender {
  /** Rejects on any failure that is not the fault of `deviceToken`. */
  sendPush: (deviceToken: string, message: PushMessage) => Promise<PushResult>;
}

/** A platform without a sender gets no push messages. */
export type PushSenders = Partial<Record<'ios' | 'android', PushSender>>;

/** Returns the JSON Web Token with which both push services authenticate a server. */
export function signJwt(
  header: { alg: 'ES256' | 'RS256'; kid: string },
  claims: object,
  key: KeyObject,
): string {
  const signingInput = [{ ...header, typ: 'JWT' }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signingInput), { key, dsaEncoding: 'ieee-p1363' });
  return `${signingInput}.${signature.toString('base64url')}`;
}
