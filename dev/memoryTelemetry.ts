import type { TelemetryEvent } from '../src/domain/model';
import type { Telemetry } from '../src/services/telemetry/telemetry';

export interface MemoryTelemetry extends Telemetry {
  events: TelemetryEvent[];
}

/** Records events instead of sending them. */
export function createMemoryTelemetry(): MemoryTelemetry {
  const events: TelemetryEvent[] = [];
  let isRecording = false;
  return {
    events,
    setEnabled(isEnabled) {
      isRecording = isEnabled;
      if (!isEnabled) events.length = 0;
    },
    async track(event) {
      if (isRecording) events.push(event);
    },
  };
}
