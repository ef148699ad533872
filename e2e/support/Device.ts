import type { Page } from '@playwright/test';

import { API_URL } from '../environment/settings.js';

export interface SystemAction {
  action: string;
  value: string;
}

declare global {
  interface Window {
    recordSystemAction(action: SystemAction): Promise<void>;
  }
}

const API_PATTERN = `${API_URL}/**`;
const AIRPLANE_MODE_KEY = 'e2e.isInAirplaneMode';
/** The shortest time for which the app shows a toast. */
const TOAST_DURATION_MS = 3500;

/** The phone around the app: its connection, its other apps and its system dialogs. */
export class Device {
  /** What the app has asked the system to do, as dev/browserSystem.ts reports it. */
  readonly systemActions: SystemAction[] = [];

  private constructor(private readonly page: Page) {}

  static async attach(page: Page): Promise<Device> {
    const device = new Device(page);
    await page.exposeFunction('recordSystemAction', (action: SystemAction) => {
      device.systemActions.push(action);
    });
    await page.addInitScript((key) => {
      Object.defineProperty(navigator, 'onLine', {
        get: () => localStorage.getItem(key) !== 'true',
      });
      window.addEventListener('floodlit:system', (event) => {
        void window.recordSystemAction((event as CustomEvent<SystemAction>).detail);
      });
    }, AIRPLANE_MODE_KEY);
    return device;
  }

  /** Unlike `context.setOffline`, this keeps the bundle and the basemap, as a phone does. */
  async setAirplaneMode(isOn: boolean): Promise<void> {
    if (isOn) await this.page.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
    else await this.page.unroute(API_PATTERN);
    await this.page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, value);
        const { connection } = navigator as Navigator & { connection: EventTarget };
        connection.dispatchEvent(new Event('change'));
      },
      { key: AIRPLANE_MODE_KEY, value: String(isOn) },
    );
  }

  /** Call before the launch. */
  async setInstalledSchemes(schemes: string[]): Promise<void> {
    await this.page.addInitScript(
      (value) => localStorage.setItem('preview.installedSchemes', value),
      schemes.join(','),
    );
  }

  /** Call before the launch. Software WebGL doubles the time of a test that never shows the map. */
  async disableWebGl(): Promise<void> {
    await this.page.addInitScript(() => {
      const { getContext } = HTMLCanvasElement.prototype;
      Object.assign(HTMLCanvasElement.prototype, {
        getContext(this: HTMLCanvasElement, contextId: string, options?: unknown) {
          return contextId.startsWith('webgl') ? null : getContext.call(this, contextId, options);
        },
      });
    });
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
        // Lets React render this state before the next one.
        return new Promise(requestAnimationFrame);
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  /** Keeps later toasts on screen, by dropping every timer that is long enough to hide one. */
  async holdToasts(): Promise<void> {
    await this.page.evaluate((minDelayMs) => {
      const { setTimeout } = window;
      Object.assign(window, {
        setTimeout: (handler: () => void, delayMs = 0, ...parameters: unknown[]) =>
          delayMs >= minDelayMs ? 0 : setTimeout(handler, delayMs, ...parameters),
      });
    }, TOAST_DURATION_MS);
  }
}
