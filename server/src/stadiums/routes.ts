import { Router } from 'express';
import { getPathId } from '../http/parameters.js';
import { Problem } from '../http/problem.js';
import type { RouteContext } from '../http/routeContext.js';
import { selectStadiumDetail } from './queries.js';

export function createStadiumRoutes({ database, cache }: RouteContext): Router {
  return Router().get(
    '/stadiums/:id',
    cache.createHandler(async (request, now) => {
      const [detail] = await selectStadiumDetail(database, now, getPathId(request));
      if (!detail) throw new Problem(404, 'No stadium has this id');
      return detail.json;
    }),
  );
}
