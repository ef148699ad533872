/** What a Playwright project can set, besides the built-in options. */
export interface DeviceOptions {
  fontScale: number;
  safeAreaInsets: { top: number; bottom: number };
}
