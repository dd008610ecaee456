// Loopback mocks of APNs and FCM. They check authentication and answer as each service documents.
import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttp2Server } from 'node:http2';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;
const MAX_JWT_AGE_SECONDS = 3600;
const PEM_FORMAT = { type: 'pkcs8', format: 'pem' };

/** Returns the header fields and claims of a signed, current token, and no fields otherwise. */
function readJwt(token, key) {
  const [header, claims, signature = ''] = token.split('.');
  const isSigned = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  if (!isSigned) return {};
  const fields = Object.assign(
    ...[header, claims].map((part) => JSON.parse(Buffer.from(part, 'base64url'))),
  );
  return Math.abs(Date.now() / 1000 - fields.iat) < MAX_JWT_AGE_SECONDS ? fields : {};
}

/** `handleRequest` returns `[status, body]`. Set a token in `failures` to such a pair to refuse it. */
async function startMock(createServer, handleRequest) {
  const mock = { deliveries: [], failures: new Map() };
  const connections = [];
  const server = createServer(async (request, response) => {
    const [status, body] = handleRequest(request, await readText(request), mock);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  server.on('connection', (connection) => connections.push(connection));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(mock, {
    url: `http://127.0.0.1:${server.address().port}`,
    getDeliveries: (token) => mock.deliveries.filter((delivery) => delivery.token === token),
    close() {
      server.close();
      for (const connection of connections) connection.destroy();
    },
  });
}

/** Writes a signing key to `keyDirectory`. The result's `environment` configures a sender. */
export async function startApnsMock(keyDirectory) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const environment = {
    APNS_KEY_FILE: path.join(keyDirectory, 'apns.p8'),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_TOPIC: 'app.platea.mobile',
  };
  await writeFile(environment.APNS_KEY_FILE, privateKey.export(PEM_FORMAT));

  const mock = await startMock(
    createHttp2Server,
    ({ method, url, headers }, body, { deliveries, failures }) => {
      const token = url.match(/^\/3\/device\/(\w+)$/)?.[1];
      const { alg, kid, iss } = readJwt(headers.authorization.replace(/^bearer /, ''), publicKey);
      if (method !== 'POST') return [405, { reason: 'MethodNotAllowed' }];
      if (!token) return [404, { reason: 'BadPath' }];
      if (alg !== 'ES256' || kid !== environment.APNS_KEY_ID || iss !== environment.APNS_TEAM_ID) {
        return [403, { reason: 'InvalidProviderToken' }];
      }
      if (headers['apns-topic'] !== environment.APNS_TOPIC) return [400, { reason: 'BadTopic' }];
      if (headers['apns-push-type'] !== 'alert') return [400, { reason: 'InvalidPushType' }];
      if (headers['apns-collapse-id']?.length > MAX_COLLAPSE_ID_BYTES)
        return [400, { reason: 'BadCollapseId' }];
      if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) return [413, { reason: 'PayloadTooLarge' }];
      if (failures.has(token)) return failures.get(token);

      deliveries.push({ token, authorization: headers.authorization, payload: JSON.parse(body) });
      return [200];
    },
  );
  return { ...mock, environment: { ...environment, APNS_URL: mock.url } };
}

export function createFcmError(code, status, errorCode, message = 'Request failed.') {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return [code, { error: { code, status, message, details } }];
}

/** Also serves the OAuth endpoint that the service account file in `keyDirectory` names. */
export async function startFcmMock(keyDirectory) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientEmail = 'push@platea.test';
  const authorizations = new Set();

  function grantAccessToken(form, tokenUri) {
    const { alg, iss, aud, scope, iat, exp } = readJwt(form.get('assertion'), publicKey);
    const isValid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      alg === 'RS256' &&
      iss === clientEmail &&
      aud === tokenUri &&
      exp - iat <= MAX_JWT_AGE_SECONDS;
    if (!isValid) return [400, { error: 'invalid_grant' }];

    const accessToken = randomUUID();
    authorizations.add(`Bearer ${accessToken}`);
    return [200, { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 }];
  }

  const mock = await startMock(
    createHttpServer,
    ({ url, headers: { authorization } }, body, { deliveries, failures }) => {
      if (url === '/token') return grantAccessToken(new URLSearchParams(body), `${mock.url}/token`);
      if (url !== '/v1/projects/platea-test/messages:send') return createFcmError(404, 'NOT_FOUND');
      if (!authorizations.has(authorization)) return createFcmError(401, 'UNAUTHENTICATED');

      const { token, ...payload } = JSON.parse(body).message;
      const hasOnlyStringData = Object.values(payload.data).every(
        (value) => typeof value === 'string',
      );
      if (!hasOnlyStringData || Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) {
        return createFcmError(400, 'INVALID_ARGUMENT');
      }
      if (failures.has(token)) return failures.get(token);

      deliveries.push({ token, authorization, payload });
      return [200, { name: `projects/platea-test/messages/${randomUUID()}` }];
    },
  );

  const keyFile = path.join(keyDirectory, 'fcm.json');
  const serviceAccount = {
    project_id: 'platea-test',
    client_email: clientEmail,
    private_key_id: 'key-1',
    private_key: privateKey.export(PEM_FORMAT),
    token_uri: `${mock.url}/token`,
  };
  await writeFile(keyFile, JSON.stringify(serviceAccount));
  return { ...mock, environment: { FCM_SERVICE_ACCOUNT_FILE: keyFile, FCM_URL: mock.url } };
}
