import { Router } from 'express';
import type { RouteContext } from '../http/routeContext.js';
import { selectAllCompetitions } from './queries.js';

export function createCompetitionRoutes({ database, cache }: RouteContext): Router {
  return Router().get(
    '/competitions',
    cache.createHandler(async (_request, now) => (await selectAllCompetitions(database, now)).json),
  );
}
