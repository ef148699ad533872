import type pg from 'pg';
import type { ResponseCache } from './responseCache.js';

/** What the routes of a read-only resource need. */
export interface RouteContext {
  database: pg.Pool;
  cache: ResponseCache;
}
