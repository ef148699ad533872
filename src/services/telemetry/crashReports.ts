import type { ErrorUtils as ErrorUtilsType } from 'react-native';
import type { TelemetryEvent } from '../../domain/model';
import type { Telemetry } from './telemetry';

const MAX_FRAME_COUNT = 12;
const CRASH_WRITE_TIMEOUT_MS = 1000;
const FRAME_PATTERN = /^\s*at ([\w$.<>]{1,64}) \(.*:(\d{1,9}):(\d{1,9})\)$/gm;

/** Omits the message and file locations, which can contain search text, coordinates or URLs. */
export function createCrashEvent(error: unknown, isFatal: boolean): TelemetryEvent {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = [...stack.replace(message, '').matchAll(FRAME_PATTERN)];
  return {
    name: 'crash',
    errorName: /^\w{1,64}$/.test(name) ? name : 'Error',
    isFatal,
    stackFrames: frames.slice(0, MAX_FRAME_COUNT).map((frame) => frame.slice(1).join(':')),
  };
}

/** The default handler ends the process, so it runs once the report is stored for the next launch. */
export function installCrashHandler(errorUtils: ErrorUtilsType, telemetry: Telemetry): void {
  const defaultHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const write = telemetry.track(createCrashEvent(error, isFatal ?? false));
    const timeout = new Promise((resolve) => setTimeout(resolve, CRASH_WRITE_TIMEOUT_MS));
    void Promise.race([write, timeout]).then(() => defaultHandler(error, isFatal));
  });
}
