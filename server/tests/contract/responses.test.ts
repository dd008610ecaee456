import { inspect } from 'node:util';

import { describe, expect, it } from 'vitest';

import { operationsByHandler } from '../../src/http/defineOperation.ts';
import { routers } from '../../src/routers.ts';
import { services } from '../support/testServer.ts';
import { createFixture, createPopulatedFixture } from './fixtures.ts';
import {
  listMalformedCursors,
  listMalformedValues,
  LONE_SURROGATE,
  MALFORMED_BODIES_BY_CONTENT_TYPE,
  UNKNOWN_ID,
} from './malformedValues.ts';
import { findContractViolation, selectOperations } from './operations.ts';
import {
  createValidRequest,
  createValidValue,
  encodeUrlValue,
  openRequest,
  renewCreationId,
  replaceInput,
  sendRequest,
} from './requests.ts';

const CURSOR_INPUT = { location: 'query', name: 'cursor' };
const LIMIT_INPUT = { location: 'query', name: 'limit' };

// A 429 would keep a request from reaching the code under test.
services.rateLimiter = { consumePoints: () => Promise.resolve() };

const readOnlyFixture = await createPopulatedFixture();

async function arrangeRequest(operation) {
  const fixture = operation.method === 'get' ? readOnlyFixture : await createFixture(operation);
  return { operation, fixture, request: await createValidRequest(operation, fixture) };
}

/** Sends the request once per value of `input`, and reports each response that breaks the contract. */
async function expectConformingResponses({ operation, fixture, request }, input, values) {
  for (const value of values) {
    const changedRequest = replaceInput(renewCreationId(operation, request), input, value);
    const response = await sendRequest(operation, changedRequest, fixture.owner);
    const description = `${input.location}.${input.name}=${inspect(value, { maxStringLength: 60 })}`;
    expect.soft(findContractViolation(operation, response), description).toBeNull();
  }
}

function selectOperationsByInput(predicate) {
  return selectOperations(({ inputs }) => inputs.some(predicate));
}

describe('a valid request', () => {
  it.each(selectOperations())('to %s gets the documented response', async (_name, operation) => {
    const { request, fixture } = await arrangeRequest(operation);

    const response = await sendRequest(operation, request, fixture.owner);

    expect(response.ok, response.text).toBe(true);
    expect(findContractViolation(operation, response)).toBeNull();
  });
});

describe('no server error or undocumented response follows', () => {
  it.each(selectOperations(({ inputs }) => inputs.length > 0))(
    'a malformed input of %s',
    async (_name, operation) => {
      const arrangement = await arrangeRequest(operation);

      for (const input of operation.inputs) {
        await expectConformingResponses(arrangement, input, listMalformedValues(input));
      }
    },
  );

  const isId = ({ schema }) => schema.format === 'uuid';
  it.each(selectOperationsByInput(isId))(
    'the id of a system list in place of each id of %s',
    async (_name, operation) => {
      const arrangement = await arrangeRequest(operation);
      const { watchlistId } = arrangement.fixture.owner;

      for (const input of operation.inputs.filter(isId)) {
        await expectConformingResponses(arrangement, input, [watchlistId]);
      }
    },
  );

  const isArray = ({ schema }) => schema.type === 'array';
  it.each(selectOperationsByInput(isArray))(
    'a repeated array item in %s',
    async (_name, operation) => {
      const arrangement = await arrangeRequest(operation);

      for (const input of operation.inputs.filter(isArray)) {
        const [item] = await createValidValue(operation, input, arrangement.fixture);
        await expectConformingResponses(arrangement, input, [[item, item]]);
      }
    },
  );

  it.each(selectOperationsByInput(({ name }) => name === CURSOR_INPUT.name))(
    'an altered cursor of %s',
    async (_name, operation) => {
      const arrangement = await arrangeRequest(operation);
      const firstPageRequest = replaceInput(arrangement.request, LIMIT_INPUT, 1);
      const firstPage = await sendRequest(operation, firstPageRequest, arrangement.fixture.owner);

      const cursors = listMalformedCursors(firstPage.body.nextCursor);

      await expectConformingResponses(arrangement, CURSOR_INPUT, cursors);
    },
  );

  it.each(selectOperations(({ contentType }) => contentType))(
    'an unreadable body of %s',
    async (_name, operation) => {
      const { request, fixture } = await arrangeRequest(operation);

      for (const [headers, body] of MALFORMED_BODIES_BY_CONTENT_TYPE[operation.contentType]) {
        const response = await openRequest(operation, request, fixture.owner)
          .set(headers)
          .send(body);
        expect
          .soft(findContractViolation(operation, response), inspect([headers, body]))
          .toBeNull();
      }
    },
  );

  it.each(['accept-language', 'authorization', 'content-type', 'x-forwarded-for'])(
    'a malformed %s header',
    async (headerName) => {
      const [[, operation]] = selectOperations(({ name }) => name === 'GET /feed');
      const input = { location: 'header', name: headerName };

      await expectConformingResponses(
        await arrangeRequest(operation),
        input,
        listMalformedValues(input),
      );
    },
  );
});

describe('a route that serves a file or a page', () => {
  const paths = routers
    .flatMap((router) => router.stack.flatMap((layer) => layer.route ?? []))
    .filter((route) => !route.stack.some(({ handle }) => operationsByHandler.has(handle)))
    .map((route) => route.path)
    .filter((path) => path.includes(':'));

  it.each(paths)('refuses malformed parameters of %s', async (path) => {
    for (const value of ['\0', LONE_SURROGATE, 'x'.repeat(1000), UNKNOWN_ID]) {
      const url = path.replace(/:\w+/g, encodeUrlValue(value));

      const response = await readOnlyFixture.owner.api.get(url);

      expect.soft(response.status, url).toBeOneOf([400, 404]);
    }
  });
});
