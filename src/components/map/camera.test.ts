import { MAX_ZOOM, MIN_ZOOM } from '../../config/mapStyle';
import { createAreaGeometry } from './areaGeometry';
import { calculateAreaCamera, type Viewport } from './camera';
import type { MapArea } from './mapViewProps';
import { projectPosition } from './mercator';

const LONDON_AREA = { center: { lat: 51.5085, lon: -0.1257 }, radiusKm: 100 };
const VIEWPORT = { width: 390, height: 844, insets: { top: 150, bottom: 400 } };

function measureCircleOnScreen(area: MapArea, viewport: Viewport) {
  const camera = calculateAreaCamera(area, viewport);
  const center = projectPosition(camera.center);
  const worldSize = 512 * 2 ** camera.zoom;
  const points = createAreaGeometry(area).outline.coordinates.map(projectPosition);
  const xs = points.map(({ x }) => (x - center.x) * worldSize + viewport.width / 2);
  const ys = points.map(({ y }) => (y - center.y) * worldSize + viewport.height / 2);
  return {
    left: Math.round(Math.min(...xs)),
    right: Math.round(Math.max(...xs)),
    top: Math.round(Math.min(...ys)),
    bottom: Math.round(Math.max(...ys)),
  };
}

describe('calculateAreaCamera', () => {
  it('fits the circle between the insets', () => {
    expect(measureCircleOnScreen(LONDON_AREA, VIEWPORT)).toMatchObject({ top: 162, bottom: 432 });
  });

  it('fits the circle to the width when that is the tighter limit', () => {
    const viewport = { ...VIEWPORT, insets: { top: 0, bottom: 0 } };

    expect(measureCircleOnScreen(LONDON_AREA, viewport)).toMatchObject({ left: 24, right: 366 });
  });

  it('frames a circle on the antimeridian like any other', () => {
    const createArea = (lon: number) => ({ center: { lat: -17, lon }, radiusKm: 500 });

    const camera = calculateAreaCamera(createArea(179.9), VIEWPORT);

    expect(camera.center[0]).toBeCloseTo(179.9);
    expect(camera.zoom).toBeCloseTo(calculateAreaCamera(createArea(0), VIEWPORT).zoom);
  });

  it.each([90, 86, -90])('returns a valid camera at latitude %d', (lat) => {
    const { center, zoom } = calculateAreaCamera(
      { center: { lat, lon: 0 }, radiusKm: 500 },
      VIEWPORT,
    );

    expect(Math.abs(center[1])).toBeLessThan(85.06);
    expect(zoom).toBeGreaterThanOrEqual(MIN_ZOOM);
    expect(zoom).toBeLessThanOrEqual(MAX_ZOOM);
  });

  it('keeps the circle legible when the insets leave no room', () => {
    const viewport = { ...VIEWPORT, insets: { top: 450, bottom: 450 } };

    const { top, bottom } = measureCircleOnScreen(LONDON_AREA, viewport);

    expect(bottom - top).toBe(96);
  });

  it('shows Europe without an area', () => {
    const { center } = calculateAreaCamera(null, { ...VIEWPORT, insets: { top: 0, bottom: 0 } });

    expect(center).toEqual([expect.closeTo(4), expect.closeTo(49.5)]);
  });
});
