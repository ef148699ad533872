import { Router } from 'express';
import { getQuery } from '../http/parameters.js';
import type { RouteContext } from '../http/routeContext.js';
import { searchEntities } from './search.js';

export function createSearchRoutes({ database, cache }: RouteContext): Router {
  return Router().get(
    '/search',
    cache.createHandler((request, now) =>
      searchEntities(database, now, getQuery<'search'>(request).q),
    ),
  );
}
