import { Router } from 'express';
import type { RouteContext } from '../http/routeContext.js';
import { selectMeta } from './queries.js';

export function createMetaRoutes({ database, cache }: RouteContext): Router {
  return Router().get(
    '/meta',
    cache.createHandler(async () => JSON.stringify(await selectMeta(database))),
  );
}
