import { once } from 'node:events';

import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import { authenticateRequest } from './features/auth/authenticateRequest.ts';
import { attachSocketServer } from './features/realtime/socketServer.ts';
import { combineRouters } from './http/combineRouters.ts';
import { createHttpServer } from './http/createHttpServer.ts';
import { handleError, handleUnknownRoute } from './http/errorHandlers.ts';
import { limitWriteRate } from './http/limitWriteRate.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { trackKeepAlive } from './http/trackKeepAlive.ts';
import { LIMITS } from './limits.ts';
import { routers } from './routers.ts';
import type { Services } from './services.ts';

interface ServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** How many proxies in front of the server append to `X-Forwarded-For`. */
  trustedProxyCount?: number;
  /** Runs before the API's own middleware. */
  middleware?: RequestHandler[];
}

interface RunningServer {
  port: number;
  /** Closes the sockets, stops listening and resolves once the requests in flight have finished. */
  close: () => Promise<void>;
}

function createApp(services: Services, options: ServerOptions): Express {
  const app = express();
  app.locals.services = services;
  app.set('trust proxy', options.trustedProxyCount ?? 0);
  // The app keeps its own cache and sends no conditional requests for JSON.
  app.set('etag', false);

  app.use([
    ...(options.middleware ?? []),
    createRequestLogger(services.logger),
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    // Precedes all asynchronous middleware, because it skips a request whose socket has closed.
    express.json({ limit: LIMITS.jsonBody.maxBytes }),
    authenticateRequest,
    limitWriteRate,
    combineRouters(routers),
    handleUnknownRoute,
  ]);
  app.use(handleError);
  return app;
}

export async function createServer(
  services: Services,
  options: ServerOptions,
): Promise<RunningServer> {
  const httpServer = createHttpServer(createApp(services, options));
  const disableKeepAlive = trackKeepAlive(httpServer);
  const closeServers = await attachSocketServer(httpServer, services);
  await once(httpServer.listen(options.port), 'listening');

  const address = httpServer.address();
  return {
    port: typeof address === 'object' && address ? address.port : options.port,
    close() {
      disableKeepAlive();
      return closeServers();
    },
  };
}
