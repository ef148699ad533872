import type { RequestHandler } from 'express';
import type { Queryable } from '../db/pool.js';
import { checkDatabase } from './queries.js';

export function createHealthHandler(database: Queryable): RequestHandler {
  return async (_request, response) => {
    await checkDatabase(database);
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  };
}
