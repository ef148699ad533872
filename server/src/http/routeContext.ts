import type { Queryable } from '../db/pool.js';
import type { ResponseCache } from './responseCache.js';

/** What the routes of a read-only resource need. */
export interface RouteContext {
  database: Queryable;
  cache: ResponseCache;
}
