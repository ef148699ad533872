import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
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
    // A dual-stack socket reports IPv4 as ::ffff:a.b.c.d, which is slow to parse as IPv6.
    keyGenerator: ({ ip = '' }) => ipKeyGenerator(ip.replace(/^::ffff:(?=\d+\.)/, '')),
    handler: (_request, _response, next) =>
      next(
        new Problem(429, `More than ${requestsPerMinute} requests per minute from this address`, {
          'Retry-After': String(WINDOW_SECONDS),
        }),
      ),
  });
}
