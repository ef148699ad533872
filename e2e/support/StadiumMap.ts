import { expect, type Page } from '@playwright/test';
import type { Map } from 'maplibre-gl';

declare global {
  interface Window {
    floodlitMap?: Map;
  }
}

/** A rendered pin or cluster, at page coordinates. */
interface Marker {
  /** Null for a cluster. */
  stadiumId: string | null;
  stadiumCount: number;
  x: number;
  y: number;
}

/** Reads the map's canvas, which has no DOM, and presses it with the mouse. */
export class StadiumMap {
  constructor(private readonly page: Page) {}

  async waitUntilIdle(): Promise<void> {
    await this.page.waitForFunction(
      () => window.floodlitMap?.loaded() && !window.floodlitMap.isMoving(),
    );
    // `loaded` can be true a frame before the last tiles are requested or drawn.
    await this.page.evaluate(async () => {
      window.floodlitMap?.triggerRepaint();
      await window.floodlitMap?.once('idle');
    });
  }

  async listMarkers(): Promise<Marker[]> {
    await this.waitUntilIdle();
    return this.page.evaluate(() => {
      const map = window.floodlitMap;
      if (!map) return [];
      const features = map.queryRenderedFeatures({ layers: ['stadiums', 'clusters'] });
      return features.flatMap(({ geometry, properties }) => {
        if (geometry.type !== 'Point') return [];
        const [lon = 0, lat = 0] = geometry.coordinates;
        const { x, y } = map.project([lon, lat]);
        const { stadiumId = null, point_count: stadiumCount = 1 } = properties;
        return [{ stadiumId, stadiumCount, x, y }];
      });
    });
  }

  /** The stadiums that pins and clusters on display stand for. */
  async countStadiums(): Promise<number> {
    return (await this.listMarkers()).reduce((sum, { stadiumCount }) => sum + stadiumCount, 0);
  }

  getZoom(): Promise<number> {
    return this.page.evaluate(() => window.floodlitMap?.getZoom() ?? Number.NaN);
  }

  /** Returns the page coordinates of a position. */
  project({ lat, lon }: { lat: number; lon: number }) {
    return this.page.evaluate((position) => window.floodlitMap?.project(position), { lat, lon });
  }

  pressPin(stadiumId: string): Promise<void> {
    return this.pressMarker((marker) => marker.stadiumId === stadiumId);
  }

  pressCluster(): Promise<void> {
    return this.pressMarker((marker) => marker.stadiumId === null);
  }

  private async pressMarker(isTarget: (marker: Marker) => boolean): Promise<void> {
    await expect(async () => {
      const marker = (await this.listMarkers()).find(isTarget);
      if (!marker) throw new Error('The map shows no such marker');
      await this.page.mouse.click(marker.x, marker.y);
    }).toPass({ timeout: 20_000 });
  }
}
