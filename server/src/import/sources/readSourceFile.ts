import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { InputError } from '../InputError.js';
import type { SourceFile } from '../parsers/parseFixtures.js';

const MAX_FILE_MEGABYTES = 20;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;
const USER_AGENT = 'Floodlit/1.0 (football fixtures importer)';

export class MissingFileError extends InputError {}

/** No HTTP response arrived. */
export class UnreachableHostError extends InputError {}

export function isUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause ? describeError(cause) : error.message;
}

function checkSize(location: string, byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new InputError(`${location}: the file is larger than ${MAX_FILE_MEGABYTES} MB`);
  }
}

async function openPath(path: string): Promise<AsyncIterable<Uint8Array>> {
  const { size } = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new MissingFileError(`${path}: no such file`) : error;
  });
  checkSize(path, size);
  return createReadStream(path);
}

async function openUrl(url: string, controller: AbortController) {
  const timer = setTimeout(
    () => controller.abort(new Error(`no response in ${RESPONSE_TIMEOUT_MS} ms`)),
    RESPONSE_TIMEOUT_MS,
  );
  const signal = AbortSignal.any([controller.signal, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)]);
  const response = await fetch(url, { signal, headers: { 'user-agent': USER_AGENT } })
    .catch((error: unknown) => {
      throw new UnreachableHostError(`${url}: download failed: ${describeError(error)}`);
    })
    .finally(() => clearTimeout(timer));
  if (response.status === 404) throw new MissingFileError(`${url}: HTTP 404`);
  if (!response.ok || !response.body) throw new InputError(`${url}: HTTP ${response.status}`);
  checkSize(url, Number(response.headers.get('content-length')));
  return response.body as AsyncIterable<Uint8Array>;
}

async function readBytes(location: string): Promise<Buffer> {
  const controller = new AbortController();
  try {
    const stream = await (isUrl(location) ? openUrl(location, controller) : openPath(location));
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of stream) {
      byteCount += chunk.length;
      checkSize(location, byteCount);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw new InputError(`${location}: cannot be read: ${describeError(error)}`);
  } finally {
    // Closes the connection of a response whose body was not read.
    controller.abort();
  }
}

/** Reads a UTF-8 file of at most 20 MB from a path or an HTTP URL. */
export async function readSourceFile(location: string): Promise<SourceFile> {
  const text = new TextDecoder().decode(await readBytes(location));
  const invalidIndex = [text.indexOf('\uFFFD'), text.indexOf('\0')].find((index) => index >= 0);
  if (invalidIndex !== undefined) {
    const lineNumber = text.slice(0, invalidIndex).split('\n').length;
    throw new InputError(
      `${location}: line ${lineNumber}: the file is not UTF-8 text; save it as UTF-8 (in a spreadsheet, as "CSV UTF-8")`,
    );
  }
  return { location, text };
}
