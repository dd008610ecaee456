import { randomUUID } from 'node:crypto';

import { generateHandle } from '../../src/features/users/service.ts';
import { computeSha256 } from '../../src/hashing.ts';
import { VALID_BODY_HTML } from '../support/articles.ts';
import { createCanvas } from '../support/images.ts';
import { confirmImport, listImportItems, runImportJobs } from '../support/imports.ts';
import { visitor } from '../support/testServer.ts';
import { generateEmail, requestCode } from '../support/users.ts';
import { LISTING_QUERY, RESOURCE_TYPES } from './fixtures.ts';
import { LONE_SURROGATE } from './malformedValues.ts';

const RESOURCE_TYPES_BY_INPUT_NAME = {
  avatarImageId: 'images',
  communityId: 'communities',
  coverImageId: 'images',
  parentId: 'contents',
  quizId: 'quizzes',
  targetId: 'titles',
  threadId: 'comments',
  titleId: 'titles',
  titleIds: 'titles',
  userId: 'users',
};

/** For inputs whose schema has a pattern, or a rule that JSON Schema cannot state. */
const VALUE_FACTORIES_BY_INPUT_NAME = {
  bodyHtml: () => VALID_BODY_HTML,
  email: generateEmail,
  file: () => createCanvas().jpeg().toBuffer(),
  handle: generateHandle,
  hashes: () => [computeSha256('contact')],
};

async function completeImport({ path }, { owner }) {
  await confirmImport(owner, path);
  await runImportJobs(owner, path);
}

/** For operations whose inputs depend on each other or on an earlier request. */
const REQUEST_PREPARERS = {
  'POST /auth/verify': async ({ body }) => {
    body.code = await requestCode(body.email);
  },
  'POST /reports': async ({ body }, { getResource }) => {
    body.targetType = 'profile';
    body.targetId = (await getResource('users')).id;
  },
  'POST /videos': ({ body }) => {
    // An incomplete upload queues no conversion.
    body.sizeBytes = body.file.length + 1;
  },
  'DELETE /communities/{id}/membership': async ({ path }, { owner, getResource }) => {
    const { id: userId } = await getResource('users');
    await owner.api.put(`/communities/${path.id}/owner`).send({ userId });
  },
  'POST /imports/{id}/ambiguous-entries/resolve': async (request, fixture) => {
    await completeImport(request, fixture);
    const [entry] = await listImportItems(fixture.owner, request.path, 'ambiguous-entries');
    request.body.position = entry.position;
  },
  'GET /imports/{id}/ambiguous-entries': completeImport,
  'POST /imports/{id}/diary-entries/accept': completeImport,
  'POST /imports/{id}/reviews/publish': completeImport,
};

/** Returns the type of the resource that the first parameter of the operation's path names. */
export function findPathResourceType({ path }) {
  return RESOURCE_TYPES.find((type) => path.startsWith(`/${type}/{`));
}

async function getValidId(operation, { location, name }, { getResource }) {
  const pathType = location === 'path' ? findPathResourceType(operation) : undefined;
  const type = RESOURCE_TYPES_BY_INPUT_NAME[name] ?? pathType;
  return type ? (await getResource(type)).id : randomUUID();
}

export async function createValidValue(operation, input, fixture) {
  const { name, schema } = input;
  if (name in VALUE_FACTORIES_BY_INPUT_NAME) return VALUE_FACTORIES_BY_INPUT_NAME[name]();
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return getValidId(operation, input, fixture);
  if (schema.format === 'date-time') return new Date().toISOString();
  switch (schema.type) {
    case 'array':
      return [await createValidValue(operation, { ...input, schema: schema.items }, fixture)];
    case 'boolean':
      return true;
    case 'string':
      return randomUUID();
    default:
      return schema.minimum;
  }
}

/** Returns the values of the required inputs by location. Its ids name resources of `fixture`. */
export async function createValidRequest(operation, fixture) {
  const request = { path: {}, query: {}, header: {}, body: {} };
  for (const input of operation.inputs.filter(({ isRequired }) => isRequired)) {
    request[input.location][input.name] = await createValidValue(operation, input, fixture);
  }
  // A location is either coordinates or a city, so neither is required by itself.
  if (operation.inputs.some(({ name }) => name === 'lat')) {
    Object.assign(request.query, LISTING_QUERY);
  }
  await REQUEST_PREPARERS[operation.name]?.(request, fixture);
  return request;
}

/** The server answers a repeated creation from the stored record, without writing its fields. */
export function renewCreationId({ name }, request) {
  if (/^PUT \/[\w-]+\/\{id\}$/.test(name)) return { ...request, path: { id: randomUUID() } };
  return request.body.id ? { ...request, body: { ...request.body, id: randomUUID() } } : request;
}

export function replaceInput(request, { location, name }, value) {
  return { ...request, [location]: { ...request[location], [name]: value } };
}

/** `encodeURIComponent` throws on a lone surrogate, so its three bytes are written out. */
export function encodeUrlValue(value) {
  return String(value).split(LONE_SURROGATE).map(encodeURIComponent).join('%ED%A0%80');
}

/** Returns a request that has no body yet. Without `user`, it is a visitor's. */
export function openRequest(operation, { path, query, header }, user) {
  const pathname = operation.path.replace(/\{(\w+)\}/g, (_, name) => encodeUrlValue(path[name]));
  const queryPairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${encodeUrlValue(value)}`),
  );
  const authorization = user ? { authorization: `Bearer ${user.token}` } : {};
  const url = `${pathname}?${queryPairs.join('&')}`;
  return visitor[operation.method](url).set({ ...authorization, ...header });
}

export function sendRequest(operation, request, user) {
  const httpRequest = openRequest(operation, request, user);
  if (operation.contentType === 'application/json') return httpRequest.send(request.body);

  for (const [name, value] of Object.entries(request.body)) {
    if (Buffer.isBuffer(value)) httpRequest.attach(name, value, 'upload');
    else httpRequest.field(name, String(value));
  }
  return httpRequest;
}
