import { Router } from 'express';

/**
 * Passes a request only to the routers that have a route for its path. Express spends one turn of
 * the event loop on leaving each router that does not match, which adds up on a busy server.
 */
export function combineRouters(routers: Router[]): Router {
  const combinedRouter = Router();
  for (const router of routers) {
    const paths = new Set(router.stack.flatMap((layer) => layer.route?.path ?? []));
    combinedRouter.all([...paths], router);
  }
  return combinedRouter;
}
