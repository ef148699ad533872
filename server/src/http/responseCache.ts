import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { Request, RequestHandler, Response } from 'express';
import { LRUCache } from 'lru-cache';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 512;
/** A smaller body fits in one packet uncompressed. */
const MIN_COMPRESSED_BYTES = 1024;
/** Level 6, the default, takes three times as long for a body that is 10% smaller. */
const GZIP_OPTIONS = { level: 2, chunkSize: 128 * 1024 };
/** Responses depend on the clock, which advances in steps of this size. */
const CLOCK_STEP_MS = 60_000;
/** Devices revalidate every time; a CDN may reuse a response for 30 s. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=30, must-revalidate';

const CONTENT_TYPES = {
  json: 'application/json; charset=utf-8',
  html: 'text/html; charset=utf-8',
};

interface CachedResponse {
  body: Uint8Array;
  isCompressed: boolean;
  contentType: string;
  etag: string;
}

/** Must depend only on the URL, the database and `now`. */
type BodyRenderer = (request: Request, now: Date) => Promise<string | Buffer>;

export interface ResponseCache {
  /** Answers from the cache if possible. It can precede validation: only valid URLs are stored. */
  serveStored: RequestHandler;
  createHandler(renderBody: BodyRenderer, format?: keyof typeof CONTENT_TYPES): RequestHandler;
}

async function encodeResponse(
  content: string | Buffer,
  contentType: string,
): Promise<CachedResponse> {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const isCompressed = bytes.length >= MIN_COMPRESSED_BYTES;
  const encodedBytes = isCompressed ? await gzip(bytes, GZIP_OPTIONS) : bytes;
  // The result can be a view of a larger buffer, which the cache would keep alive uncounted.
  const body = new Uint8Array(encodedBytes);
  const etag = `W/"${createHash('sha1').update(body).digest('base64url')}"`;
  return { body, isCompressed, contentType, etag };
}

async function sendResponse(request: Request, response: Response, cached: CachedResponse) {
  response.setHeader('Cache-Control', CACHE_CONTROL);
  response.setHeader('Vary', 'Accept-Encoding');
  response.setHeader('ETag', cached.etag);
  if (request.fresh) return void response.status(304).end();

  let { body } = cached;
  if (cached.isCompressed) {
    if (request.acceptsEncodings('gzip')) response.setHeader('Content-Encoding', 'gzip');
    else body = await gunzip(body);
  }
  response.setHeader('Content-Type', cached.contentType).end(body);
}

/** Keeps compressed GET responses in memory while the data version and clock step last. */
export function createResponseCache(
  getDataVersion: () => Promise<string>,
  getNow: () => Date,
): ResponseCache {
  const entriesByUrl = new LRUCache<string, { generation: string; cached: CachedResponse }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ cached }, url) => cached.body.length + url.length + ENTRY_OVERHEAD_BYTES,
  });
  /** Concurrent requests for one URL share one rendering. */
  const pendingResponses = new Map<string, Promise<CachedResponse>>();

  async function getGeneration() {
    const nowMs = Math.floor(getNow().getTime() / CLOCK_STEP_MS) * CLOCK_STEP_MS;
    return { nowMs, generation: `${await getDataVersion()} ${nowMs}` };
  }

  return {
    async serveStored(request, response, next) {
      const entry = request.method === 'GET' && entriesByUrl.get(request.originalUrl);
      if (!entry || entry.generation !== (await getGeneration()).generation) return next();
      await sendResponse(request, response, entry.cached);
    },

    createHandler(renderBody, format = 'json') {
      async function renderAndStore(request: Request, generation: string, now: Date) {
        const cached = await encodeResponse(await renderBody(request, now), CONTENT_TYPES[format]);
        entriesByUrl.set(request.originalUrl, { generation, cached });
        return cached;
      }

      return async (request, response) => {
        const { generation, nowMs } = await getGeneration();
        const key = `${generation} ${request.originalUrl}`;
        const pending =
          pendingResponses.get(key) ??
          renderAndStore(request, generation, new Date(nowMs)).finally(() =>
            pendingResponses.delete(key),
          );
        pendingResponses.set(key, pending);
        await sendResponse(request, response, await pending);
      };
    },
  };
}
