import type { TelemetryEvent } from '../../domain/model';

export interface Telemetry {
  /** Telemetry starts disabled. Disabling it discards the queue and the install id. */
  setEnabled(isEnabled: boolean): void;
  /** Resolves once the event is stored on the device. Never rejects. */
  track(event: TelemetryEvent): Promise<void>;
}
