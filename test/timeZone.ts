const { DateTimeFormat } = Intl;

/** Sets the zone of `Date` until the end of the test. See timeZoneEnvironment.js. */
export function setProcessTimeZone(timeZone: string): void {
  globalThis.setProcessTimeZone(timeZone);
}

/** Makes `Intl` reject a zone name until the end of the test, as Hermes does on iOS. */
export function rejectTimeZone(rejectedTimeZone: string): void {
  Intl.DateTimeFormat = function (locales, options) {
    if (options?.timeZone === rejectedTimeZone) throw new RangeError('Invalid timeZone');
    return new DateTimeFormat(locales, options);
  };
}

export function restoreTimeZones(): void {
  setProcessTimeZone('UTC');
  Intl.DateTimeFormat = DateTimeFormat;
}

/** `YYYY-MM-DD` in `timeZone`, from `Intl` rather than from the code under test. */
export function formatDateInZone(instantMs: number, timeZone: string): string {
  return new Date(instantMs).toLocaleDateString('sv-SE', { timeZone });
}
