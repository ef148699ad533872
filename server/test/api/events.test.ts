import { beforeEach, describe, expect, it, vi } from 'vitest';
import { assertMatchesContract } from '../support/contract.js';
import { setUpTestDatabase } from '../support/database.js';
import { NOW, setUpTestServer, startTestServer } from '../support/server.js';

const { pool, url } = setUpTestDatabase();
const api = setUpTestServer(url);

const INSTALL_ID = '6f1c1f0e-5a55-4b0e-9a53-0d7c2f6f4a11';
const CRASH = { name: 'crash', errorName: 'TypeError', isFatal: true, stackFrames: ['render:1:2'] };

const buildEntry = (fields: object = {}) => ({
  occurredAt: '2027-01-10T11:59:00Z',
  appVersion: '1.0.0',
  event: { name: 'app_opened' },
  ...fields,
});
const buildBatch = (fields: object = {}) => ({
  installId: INSTALL_ID,
  platform: 'ios',
  events: [buildEntry()],
  ...fields,
});
const buildBatchWithEntry = (fields: object) => buildBatch({ events: [buildEntry(fields)] });

const postBody = (body: object | string, type = 'json') =>
  api.createRequest().post('/v1/events').type(type).send(body);
const selectEvents = async () => (await pool.query('SELECT * FROM events')).rows;

beforeEach(() => pool.query('DELETE FROM events'));

describe('POST /v1/events', () => {
  it('stores the declared fields and nothing else', async () => {
    await postBody(buildBatchWithEntry({ event: CRASH })).expect(204);

    expect(await selectEvents()).toEqual([
      {
        received_at: NOW,
        occurred_at: new Date('2027-01-10T11:59:00Z'),
        install_id: INSTALL_ID,
        platform: 'ios',
        app_version: '1.0.0',
        name: 'crash',
        properties: { errorName: 'TypeError', isFatal: true, stackFrames: ['render:1:2'] },
      },
    ]);
  });

  it('accepts the largest valid batch', async () => {
    const stackFrames = Array(12).fill(`${'f'.repeat(64)}:123456789:123456789`);
    const entry = buildEntry({ event: { ...CRASH, errorName: 'E'.repeat(64), stackFrames } });

    await postBody(buildBatch({ events: Array(50).fill(entry) })).expect(204);

    expect(await selectEvents()).toHaveLength(50);
  });

  it.each([
    ['event', buildBatchWithEntry({ event: { name: 'unknown' } })],
    ['event', buildBatchWithEntry({ event: { name: 'app_opened', query: 'london' } })],
    ['event', buildBatchWithEntry({ event: { ...CRASH, stackFrames: ['https://a.example'] } })],
    ['event', buildBatchWithEntry({ event: { ...CRASH, errorName: 'a\0' } })],
    ['event', buildBatchWithEntry({ event: { name: 'search_performed', resultCount: 1e308 } })],
    ['event', buildBatchWithEntry({ event: null })],
    ['appVersion', buildBatchWithEntry({ appVersion: '東京' })],
    ['appVersion', buildBatchWithEntry({ appVersion: '' })],
    ['occurredAt', buildBatchWithEntry({ occurredAt: '2027-02-30T00:00:00Z' })],
    ['occurredAt', buildBatchWithEntry({ occurredAt: '0000-01-01T00:00:00Z' })],
    ['installId', buildBatch({ installId: `urn:uuid:${INSTALL_ID}` })],
    ['installId', buildBatch({ installId: undefined })],
    ['platform', buildBatch({ platform: '\0' })],
    ['lat', buildBatch({ lat: 51.5 })],
    ['events', buildBatch({ events: [] })],
    ['events', buildBatch({ events: Array(51).fill(buildEntry()) })],
    ['body', '{"installId":'],
    ['body', '[]'],
  ])('rejects an invalid %s and stores nothing (case %#)', async (name, body) => {
    const response = await postBody(body);

    assertMatchesContract('/v1/events', response);
    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining(name) });
    expect(await selectEvents()).toEqual([]);
  });

  it('rejects a body over 100 kB', async () => {
    await postBody(buildBatch({ padding: 'a'.repeat(110_000) })).expect(413);
  });

  it('rejects another media type', async () => {
    await postBody('a=1', 'form').expect(415);
  });

  it('has its own rate limit', async () => {
    const server = await startTestServer(url, { environment: { EVENT_BATCHES_PER_MINUTE: '1' } });
    const postBatch = () => server.createRequest().post('/v1/events').send(buildBatch());

    await postBatch().expect(204);
    await postBatch().expect(429);
    await server.createRequest().get('/v1/meta').expect(200);
  });
});

describe('event retention', () => {
  it('deletes every event older than 90 days when a server starts', async () => {
    await pool.query(
      `INSERT INTO events
       SELECT $1::timestamptz - age::interval, $1, $2, 'ios', '1.0.0', name, '{}'
       FROM (VALUES ('90 days 1 second', 'expired', 10001), ('90 days', 'kept', 1))
         AS groups (age, name, row_count), generate_series(1, row_count)`,
      [NOW, INSTALL_ID],
    );

    await startTestServer(url);

    await vi.waitFor(async () => expect(await selectEvents()).toHaveLength(1), 20_000);
    expect(await selectEvents()).toMatchObject([{ name: 'kept' }]);
  });
});
