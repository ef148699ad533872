import type { Page } from '@playwright/test';

import { API_HOST, API_URL, PHOTO_URL } from '../environment/settings.js';

const BASEMAP_PATTERN = '**/*.pmtiles';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="640">
  <path d="M0 0h960v640H0z" fill="#dcecf7"/>
  <path d="M0 240h960v140H0z" fill="#8d949c"/>
  <path d="M0 380h960v260H0z" fill="#6fbf5a"/>
  <ellipse cx="480" cy="500" rx="170" ry="50" fill="none" stroke="#fff" stroke-width="6"/>
</svg>`;

/** Faults and responses that the test server does not produce. A `path` is a path prefix. */
export class Network {
  constructor(
    private readonly page: Page,
    private readonly serverAddress: string,
  ) {}

  private createMatcher(path: string) {
    return (url: URL) => url.href.startsWith(`${API_URL}${path}`);
  }

  /** Leaves the requests unanswered. */
  async stallRequests(path: string): Promise<void> {
    await this.page.route(this.createMatcher(path), () => undefined);
  }

  async failRequests(path: string): Promise<void> {
    await this.page.route(this.createMatcher(path), (route) => route.abort());
  }

  /** Answers as the server's rate limiter does. */
  async rejectRequests(path: string): Promise<void> {
    await this.page.route(this.createMatcher(path), (route) =>
      route.fulfill({
        status: 429,
        contentType: 'application/problem+json',
        json: { type: 'about:blank', title: 'Too Many Requests', status: 429, detail: 'Test' },
      }),
    );
  }

  /** Passes the real server's response through `transformBody`. */
  async transformResponses(path: string, transformBody: (body: string) => string): Promise<void> {
    await this.page.route(this.createMatcher(path), async (route) => {
      const url = route.request().url().replace(API_HOST, this.serverAddress);
      const body = transformBody(await (await fetch(url)).text());
      await route.fulfill({ contentType: 'application/json', body });
    });
  }

  async setBasemapAvailable(isAvailable: boolean): Promise<void> {
    if (isAvailable) await this.page.unroute(BASEMAP_PATTERN);
    else await this.page.route(BASEMAP_PATTERN, (route) => route.abort());
  }

  async servePhoto(): Promise<void> {
    await this.page.route(PHOTO_URL, (route) =>
      route.fulfill({ contentType: 'image/svg+xml', body: PHOTO_SVG }),
    );
  }
}
