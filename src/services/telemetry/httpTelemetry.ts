import type { AxiosInstance } from 'axios';
import * as v from 'valibot';
import type { EventBatch, TelemetryEvent } from '../../domain/model';
import { toApiError } from '../api/httpClient';
import { timestampSchema } from '../api/schemas';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { loadPersistedStore } from '../storage/persistedStore';
import type { StoredValue } from '../storage/storedValue';
import type { Telemetry } from './telemetry';

const MAX_QUEUE_LENGTH = 200;
const MAX_BATCH_LENGTH = 20;
const BATCH_DELAY_MS = 5000;
const MAX_BACKOFF_MS = 600_000;

type Outbox = Pick<EventBatch, 'installId' | 'events'>;

const STORED_OUTBOX: StoredValue<Outbox | null> = {
  key: 'telemetry',
  version: 1,
  schema: v.object({
    installId: v.pipe(v.string(), v.uuid()),
    events: v.array(
      v.object({
        occurredAt: timestampSchema,
        appVersion: v.string(),
        // The server validates the fields, and a batch that it rejects is dropped.
        event: v.custom<TelemetryEvent>((event) => v.is(v.object({ name: v.string() }), event)),
      }),
    ),
  }),
};

interface HttpTelemetryOptions {
  client: AxiosInstance;
  storage: KeyValueStorage;
  platform: EventBatch['platform'];
  appVersion: string;
  createId: () => string;
}

export function createHttpTelemetry(options: HttpTelemetryOptions): Telemetry {
  const { client, storage, platform, appVersion, createId } = options;
  const outboxLoad = loadPersistedStore(storage, STORED_OUTBOX, null);
  /** Present while enabled; aborting it cancels the request in flight. */
  let controller: AbortController | null = null;
  let isSendScheduled = false;
  let failureCount = 0;

  /** Resolves to whether the batch needs no further attempt. */
  async function postBatch(batch: EventBatch, signal: AbortSignal): Promise<boolean> {
    try {
      return (await client.post('/v1/events', batch, { signal })).status === 204;
    } catch (error) {
      const { failure } = toApiError(error);
      return failure.kind === 'rejected' && failure.status !== 429;
    }
  }

  async function sendBatch(): Promise<void> {
    const store = await outboxLoad;
    const outbox = store.getState();
    if (controller && outbox && outbox.events.length > 0) {
      const events = outbox.events.slice(0, MAX_BATCH_LENGTH);
      const isSettled = await postBatch({ ...outbox, platform, events }, controller.signal);
      failureCount = isSettled ? 0 : failureCount + 1;
      if (isSettled) {
        await store.update(
          (current) =>
            current && {
              ...current,
              events: current.events.filter((item) => !events.includes(item)),
            },
        );
      }
    }
    isSendScheduled = false;
    if (store.getState()?.events.length) scheduleSend();
  }

  function scheduleSend(): void {
    if (isSendScheduled || !controller) return;
    isSendScheduled = true;
    setTimeout(
      () => void sendBatch(),
      Math.min(BATCH_DELAY_MS * 2 ** failureCount, MAX_BACKOFF_MS),
    );
  }

  return {
    setEnabled(isEnabled) {
      if (isEnabled) {
        controller ??= new AbortController();
        scheduleSend();
      } else {
        controller?.abort();
        controller = null;
        void outboxLoad.then((store) => store.update(() => null));
      }
    },
    async track(event) {
      if (!controller) return;
      const item = { occurredAt: new Date().toISOString(), appVersion, event };
      const store = await outboxLoad;
      await store.update((outbox) => ({
        installId: outbox?.installId ?? createId(),
        events: [...(outbox?.events ?? []), item].slice(-MAX_QUEUE_LENGTH),
      }));
      scheduleSend();
    },
  };
}
