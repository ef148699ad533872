import { Router } from 'express';
import { getPathId } from '../http/parameters.js';
import { Problem } from '../http/problem.js';
import type { RouteContext } from '../http/routeContext.js';
import { selectClubDetail } from './queries.js';

export function createClubRoutes({ database, cache }: RouteContext): Router {
  return Router().get(
    '/clubs/:id',
    cache.createHandler(async (request, now) => {
      const [detail] = await selectClubDetail(database, now, getPathId(request));
      if (!detail) throw new Problem(404, 'No club has this id');
      return detail.json;
    }),
  );
}
