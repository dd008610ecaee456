import { createServer, IncomingMessage, ServerResponse, type Server } from 'node:http';

import type { Express } from 'express';

/**
 * Returns a server whose requests and responses are created with the prototypes of `app`. Otherwise
 * Express replaces the prototype of each one, which disables V8's optimizations for that object.
 */
export function createHttpServer(app: Express): Server {
  class AppRequest extends IncomingMessage {}
  class AppResponse<Request extends IncomingMessage> extends ServerResponse<Request> {}
  Object.setPrototypeOf(AppRequest.prototype, app.request);
  Object.setPrototypeOf(AppResponse.prototype, app.response);
  Object.assign(app, { request: AppRequest.prototype, response: AppResponse.prototype });

  return createServer({ IncomingMessage: AppRequest, ServerResponse: AppResponse }, app);
}
