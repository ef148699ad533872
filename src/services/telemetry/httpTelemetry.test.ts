import { NOW } from '../../../test/builders';
import {
  buildProblemResponse,
  CONNECTION_REFUSED,
  createFakeHttpServer,
  NEVER,
} from '../../../test/fakeHttpServer';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createCrashEvent } from './crashReports';
import { createHttpTelemetry } from './httpTelemetry';

const ACCEPTED = { status: 204 };
const MS_PER_HOUR = 3_600_000;

const buildEvent = (resultCount = 0) => ({ name: 'search_performed', resultCount }) as const;

function launchTelemetry({
  responses = [ACCEPTED],
  storage = createMemoryStorage(),
  isEnabled = true,
} = {}) {
  const { client, requests } = createFakeHttpServer(...responses);
  const telemetry = createHttpTelemetry({
    client,
    storage,
    platform: 'ios',
    appVersion: '1.2.3',
    createId: () => crypto.randomUUID(),
  });
  if (isEnabled) telemetry.setEnabled(true);
  return {
    telemetry,
    storage,
    requests,
    listSentEvents: () => requests.flatMap(({ body }) => body.events.map(({ event }) => event)),
    async trackEvents(eventCount: number) {
      for (let index = 0; index < eventCount; index += 1) await telemetry.track(buildEvent(index));
    },
  };
}

const waitForDelivery = () => jest.advanceTimersByTimeAsync(MS_PER_HOUR);

beforeEach(() => void jest.useFakeTimers({ now: new Date(NOW) }));

describe('sending', () => {
  it('posts the events of a few seconds as one batch, identified by a random id only', async () => {
    const { requests, trackEvents } = launchTelemetry();

    await trackEvents(2);
    await waitForDelivery();

    expect(requests.map(({ url }) => url.pathname)).toEqual(['/v1/events']);
    expect(requests[0].body).toEqual({
      installId: expect.stringMatching(/^[\da-f-]{36}$/),
      platform: 'ios',
      events: [0, 1].map((index) => ({
        occurredAt: NOW,
        appVersion: '1.2.3',
        event: buildEvent(index),
      })),
    });
  });

  it('splits a long queue into batches of 20', async () => {
    const { requests, trackEvents } = launchTelemetry();

    await trackEvents(45);
    await waitForDelivery();

    expect(requests.map(({ body }) => body.events.length)).toEqual([20, 20, 5]);
  });

  it('keeps the newest 200 events', async () => {
    const { listSentEvents, trackEvents } = launchTelemetry();

    await trackEvents(230);
    await waitForDelivery();

    expect(listSentEvents()).toEqual(
      Array.from({ length: 200 }, (_, index) => buildEvent(30 + index)),
    );
  });

  it('doubles the delay after each failure, up to ten minutes', async () => {
    const { trackEvents } = launchTelemetry({ responses: [CONNECTION_REFUSED] });
    await trackEvents(1);
    const delaysInSeconds = [];

    for (let attempt = 0; attempt < 9; attempt += 1) {
      const startMs = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysInSeconds.push((Date.now() - startMs) / 1000);
    }

    expect(delaysInSeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 600, 600]);
  });

  it.each([
    ['a timeout', NEVER],
    ['a 503', buildProblemResponse(503)],
    ['a 429', buildProblemResponse(429)],
    ['a 200 from a captive portal', { status: 200, body: '<html></html>' }],
  ])('sends a batch again after %s', async (_, response) => {
    const { listSentEvents, trackEvents } = launchTelemetry({ responses: [response, ACCEPTED] });

    await trackEvents(1);
    await waitForDelivery();

    expect(listSentEvents()).toEqual([buildEvent(), buildEvent()]);
  });

  it('drops a batch that the service rejects', async () => {
    const { requests, trackEvents } = launchTelemetry({ responses: [buildProblemResponse(400)] });

    await trackEvents(1);
    await waitForDelivery();

    expect(requests).toHaveLength(1);
  });

  it('sends from memory when the storage is full', async () => {
    const { storage, listSentEvents, trackEvents } = launchTelemetry();
    storage.fill();

    await trackEvents(1);
    await waitForDelivery();

    expect(listSentEvents()).toEqual([buildEvent()]);
  });

  it('sends a crash on the next launch', async () => {
    const crash = createCrashEvent(new TypeError(), true);
    const { telemetry, storage } = launchTelemetry();
    await telemetry.track(crash);
    jest.clearAllTimers();

    const { listSentEvents } = launchTelemetry({ storage });
    await waitForDelivery();

    expect(listSentEvents()).toEqual([crash]);
  });
});

describe('the switch', () => {
  it('sends and stores nothing until it is on', async () => {
    const { requests, storage, trackEvents } = launchTelemetry({ isEnabled: false });

    await trackEvents(1);
    await waitForDelivery();

    expect(requests).toEqual([]);
    expect(storage.values.size).toBe(0);
  });

  it('discards the queue when switched off', async () => {
    const { telemetry, requests, storage, trackEvents } = launchTelemetry();
    await trackEvents(1);

    telemetry.setEnabled(false);
    await waitForDelivery();

    expect(requests).toEqual([]);
    expect(storage.values.size).toBe(0);
  });

  it('discards an event whose write is still pending', async () => {
    const { telemetry, storage } = launchTelemetry();

    void telemetry.track(buildEvent());
    telemetry.setEnabled(false);
    await waitForDelivery();

    expect(storage.values.size).toBe(0);
  });

  it('does not repeat a request that was in flight', async () => {
    const { telemetry, requests, trackEvents } = launchTelemetry({ responses: [NEVER] });
    await trackEvents(1);
    await jest.advanceTimersToNextTimerAsync();

    telemetry.setEnabled(false);
    await waitForDelivery();

    expect(requests).toHaveLength(1);
  });

  it('keeps the install id until it is switched off', async () => {
    const { telemetry, requests, trackEvents } = launchTelemetry();
    const sendEvent = () => trackEvents(1).then(waitForDelivery);

    await sendEvent();
    await sendEvent();
    telemetry.setEnabled(false);
    telemetry.setEnabled(true);
    await sendEvent();

    const [firstId, secondId, thirdId] = requests.map(({ body }) => body.installId);
    expect(secondId).toBe(firstId);
    expect(thirdId).not.toBe(firstId);
  });
});
