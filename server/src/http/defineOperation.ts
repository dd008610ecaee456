import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

import { selectLocale } from '../locales.ts';
import type { Services } from '../services.ts';
import type { Access, Viewer } from './access.ts';
import { parseInput } from './parseInput.ts';

type RequestShape = Partial<Record<'params' | 'query' | 'headers' | 'body', z.ZodObject>>;

export interface Operation<
  User = unknown,
  Shape extends RequestShape = RequestShape,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  summary: string;
  access: Access<User>;
  request: Shape;
  /** `z.void()` answers 204. Properties that the schema does not list are never sent. */
  response: ResponseSchema;
  /** Error codes by status, beyond `COMMON_ERROR_CODES`. The app must translate each. */
  errors?: Record<number, string[]>;
  /** The body is multipart with a part named `file`, which `receiveFile` reads beforehand. */
  hasFile?: boolean;
}

interface OperationContext<User> {
  user: User;
  viewer: Viewer;
  request: Request;
}

/** Lets the OpenAPI generator find the operation behind each route's handler. */
export const operationsByHandler = new WeakMap<object, Operation>();

/** Returns the Express handler that authorizes, validates the request and sends the response. */
export function defineOperation<
  User,
  Shape extends RequestShape & z.ZodRawShape,
  ResponseSchema extends z.ZodType,
>(
  operation: Operation<User, Shape, ResponseSchema>,
  handleRequest: (
    context: OperationContext<User> & Omit<z.output<z.ZodObject<Shape>>, never>,
    services: Services,
  ) => Promise<z.input<ResponseSchema>> | z.input<ResponseSchema>,
): RequestHandler {
  const requestSchema: z.ZodObject<Shape> = z.object(operation.request);
  const responseSchema = z.compile(operation.response);

  const handler: RequestHandler = async (request, response) => {
    const user = operation.access.authorizeUser(response.locals.user);
    const locale = selectLocale(request.acceptsLanguages());
    const viewer = { id: response.locals.user?.id ?? null, locale };
    const { params, query, headers } = request;
    // A body that was sent but not parsed stays undefined, so that it cannot pass as an empty edit.
    const body: unknown = request.get('Content-Type') ? request.body : {};
    const input = parseInput(requestSchema, { params, query, headers, body });

    const context = { user, viewer, request, ...input };
    const result = await handleRequest(context, request.app.locals.services);

    if (operation.response instanceof z.ZodVoid) response.status(204).end();
    else response.json(responseSchema.parse(result));
  };
  operationsByHandler.set(handler, operation);
  return handler;
}
