import { rateLimit } from 'express-rate-limit';
import { Problem } from './problem.js';

const WINDOW_SECONDS = 60;

/** Limits requests per client address and instance. Addresses stay in memory for two minutes. */
export function createRateLimiter(requestsPerMinute: number) {
  return rateLimit({
    windowMs: WINDOW_SECONDS * 1000,
    limit: requestsPerMinute,
    // A CDN would store these per-client headers with a shared response.
    standardHeaders: false,
    legacyHeaders: false,
    // This check prints the client address when it fails.
    validate: { ip: false },
    handler: (_request, _response, next) =>
      next(
        new Problem(429, `More than ${requestsPerMinute} requests per minute from this address`, {
          'Retry-After': String(WINDOW_SECONDS),
        }),
      ),
  });
}
