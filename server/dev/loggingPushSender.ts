import type { PushSender } from '../src/adapters/push.ts';

/** A push sender that prints messages instead of sending them. */
export const loggingPushSender: PushSender = {
  sendPush(_deviceToken, { title, body, path }) {
    console.log(`Push: ${title}: ${body} (${path})`);
    return Promise.resolve('sent');
  },
};
