import { readFile } from 'node:fs/promises';

import { apnsConfigSchema, fcmConfigSchema, readConfig } from '../config.ts';
import type { PushSenders } from './push.ts';
import { createApnsSender } from './pushApns.ts';
import { createFcmSender, serviceAccountSchema } from './pushFcm.ts';

/** Setting any variable of a push service enables it and makes its other variables required. */
export async function createPushSenders(environment = process.env): Promise<PushSenders> {
  const hasVariable = (prefix: string) =>
    Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
  const senders: PushSenders = {};

  if (hasVariable('APNS_')) {
    const config = readConfig(apnsConfigSchema, environment);
    senders.ios = createApnsSender({
      url: config.APNS_URL,
      privateKey: await readFile(config.APNS_KEY_FILE, 'utf8'),
      keyId: config.APNS_KEY_ID,
      teamId: config.APNS_TEAM_ID,
      topic: config.APNS_TOPIC,
    });
  }
  if (hasVariable('FCM_')) {
    const config = readConfig(fcmConfigSchema, environment);
    const keyFile: unknown = JSON.parse(await readFile(config.FCM_SERVICE_ACCOUNT_FILE, 'utf8'));
    senders.android = createFcmSender({
      url: config.FCM_URL,
      serviceAccount: serviceAccountSchema.parse(keyFile),
    });
  }
  return senders;
}
