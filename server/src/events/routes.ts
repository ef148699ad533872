import { Router } from 'express';
import type { Schemas } from '../api.js';
import type { Queryable } from '../db/pool.js';
import { parseInstant } from '../http/parameters.js';
import { insertEvents } from './queries.js';

export function createEventRoutes(database: Queryable, getNow: () => Date): Router {
  return Router().post('/events', async (request, response) => {
    const batch: Schemas['EventBatch'] = request.body;
    const events = batch.events.map((entry) => ({
      ...entry,
      occurredAt: parseInstant('occurredAt', entry.occurredAt),
    }));
    await insertEvents(database, getNow(), batch.installId, batch.platform, JSON.stringify(events));
    response.status(204).end();
  });
}
