import { Router } from 'express';
import { getQuery } from '../http/parameters.js';
import type { RouteContext } from '../http/routeContext.js';
import { searchPlaces } from './searchPlaces.js';

export function createPlaceRoutes({ database, cache }: RouteContext): Router {
  return Router().get(
    '/places',
    cache.createHandler(async (request) =>
      JSON.stringify(await searchPlaces(database, getQuery<'searchPlaces'>(request).q)),
    ),
  );
}
