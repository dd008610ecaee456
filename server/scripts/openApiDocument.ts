import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import { clientEventsSchema, serverEventsSchema } from '../src/features/realtime/schemas.ts';
import { operationsByHandler, type Operation } from '../src/http/defineOperation.ts';
import { COMMON_ERROR_CODES } from '../src/http/HttpError.ts';
import { LIMITS } from '../src/limits.ts';
import { routers } from '../src/routers.ts';

const NO_FIELDS = z.object({});

interface Endpoint {
  path: string;
  method: string;
  operation: Operation;
}

function listEndpoints(): Endpoint[] {
  const routes = routers.flatMap((router) => router.stack.flatMap((layer) => layer.route ?? []));
  return routes.flatMap((route) =>
    route.stack.flatMap(({ handle, method }) => {
      const operation = operationsByHandler.get(handle);
      return operation ? [{ path: route.path.replace(/:(\w+)/g, '{$1}'), method, operation }] : [];
    }),
  );
}

function createProblemSchema(endpoints: Endpoint[]): z.ZodType {
  const codesByStatus = endpoints.map(({ operation }) => operation.errors ?? {});
  const codes = [COMMON_ERROR_CODES, ...codesByStatus].flatMap((errors) =>
    Object.values(errors).flat(),
  );
  return z
    .object({
      type: z.string(),
      title: z.string(),
      status: z.int(),
      code: z.enum([...new Set(codes)].sort()).meta({ id: 'ErrorCode' }),
      detail: z.string(),
    })
    .meta({ id: 'Problem', description: 'RFC 9457 problem details.' });
}

function describeRequestBody(operation: Operation): ZodOpenApiRequestBodyObject | undefined {
  const { body } = operation.request;
  if (operation.hasFile) {
    const schema = z.object({ ...body?.shape, file: z.file() });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeResponses(
  { response, errors = {} }: Operation,
  problemSchema: z.ZodType,
): ZodOpenApiResponsesObject {
  const ownErrors = Object.entries(errors).map(
    ([status, codes]) => `${status} ${codes.join(', ')}`,
  );
  const errorResponse = {
    description: [...ownErrors, 'Common errors'].join('; '),
    content: { 'application/problem+json': { schema: problemSchema } },
  };
  if (response instanceof z.ZodVoid) {
    return { 204: { description: 'No Content' }, default: errorResponse };
  }
  return {
    200: { description: 'OK', content: { 'application/json': { schema: response } } },
    default: errorResponse,
  };
}

function describeOperation(
  operation: Operation,
  problemSchema: z.ZodType,
): ZodOpenApiOperationObject {
  const { params = NO_FIELDS, query = NO_FIELDS, headers = NO_FIELDS } = operation.request;
  return {
    summary: operation.summary,
    'x-access': operation.access.name,
    security: operation.access.name === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    requestParams: { path: params, query, header: headers },
    requestBody: describeRequestBody(operation),
    responses: describeResponses(operation, problemSchema),
  };
}

export function createOpenApiDocument(): object {
  const endpoints = listEndpoints().sort((left, right) =>
    left.path.localeCompare(right.path, 'en'),
  );
  const problemSchema = createProblemSchema(endpoints);

  const paths: ZodOpenApiPathsObject = {};
  for (const { path, method, operation } of endpoints) {
    paths[path] = { ...paths[path], [method]: describeOperation(operation, problemSchema) };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Platea API', version: '0.1.0' },
      'x-limits': LIMITS,
      paths,
      components: {
        schemas: { ClientSocketEvents: clientEventsSchema },
        // Under `schemas`, every schema that these events contain would get a second, input variant.
        responses: {
          SocketEvents: {
            description: 'Socket.IO events',
            content: { 'application/json': { schema: serverEventsSchema } },
          },
        },
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    {
      // Zod repeats each `format` as a long regular expression.
      override: ({ jsonSchema }) => {
        if (jsonSchema.format) delete jsonSchema.pattern;
      },
    },
  );
}
