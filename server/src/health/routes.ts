import { Router } from 'express';
import type { Queryable } from '../db/pool.js';
import { checkDatabase } from './queries.js';

export function createHealthRoutes(database: Queryable): Router {
  return Router().get('/healthz', async (_request, response) => {
    await checkDatabase(database);
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });
}
