import type { Feature } from 'geojson';

import { MAX_ZOOM } from '../../config/mapStyle';
import { CLUSTER_OPTIONS, type ClusterSource, resolvePinPress } from './pinPress';

const VIEWPORT = { width: 390, height: 844, insets: { top: 0, bottom: 0 } };

function buildPoint(coordinates: number[], properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

const DENS_PARK = buildPoint([-2.9736, 56.4753], { stadiumId: 'dens-park' });
const TANNADICE = buildPoint([-2.969, 56.4747], { stadiumId: 'tannadice' });
const MCDIARMID_PARK = buildPoint([-3.477, 56.41], { stadiumId: 'mcdiarmid-park' });
const CLUSTER = buildPoint([-2.97, 56.475], { cluster_id: 7, point_count: 2 });

function buildSource(expansionZoom = 0, leaves: Feature[] = []): ClusterSource {
  return {
    getClusterExpansionZoom: async () => expansionZoom,
    getClusterLeaves: async (_clusterId, limit, offset) => leaves.slice(offset, offset + limit),
  };
}

function pressFeatures(features: Feature[], source = buildSource()) {
  return resolvePinPress({ position: [-2.9691, 56.4747], features, source }, VIEWPORT);
}

describe('resolvePinPress', () => {
  it('does nothing when no feature is hit', async () => {
    expect(await pressFeatures([])).toBeNull();
  });

  it('opens the stadium nearest to the press', async () => {
    expect(await pressFeatures([DENS_PARK, TANNADICE, CLUSTER])).toEqual({
      type: 'open',
      stadiumIds: ['tannadice'],
    });
  });

  it('frames the stadiums of a cluster', async () => {
    const source = buildSource(6, [DENS_PARK, MCDIARMID_PARK]);

    expect(await pressFeatures([CLUSTER], source)).toEqual({
      type: 'zoom',
      camera: {
        center: [expect.closeTo(-3.225), expect.closeTo(56.443)],
        zoom: expect.closeTo(8.5, 1),
      },
    });
  });

  it('zooms far enough to split a tight cluster', async () => {
    const source = buildSource(12, [DENS_PARK, TANNADICE]);

    const action = await pressFeatures([CLUSTER], source);

    const zoom = action?.type === 'zoom' ? action.camera.zoom : null;
    expect(zoom).toBeGreaterThan(12);
    expect(zoom).toBeLessThanOrEqual(MAX_ZOOM);
  });

  it('offers every stadium of a cluster that the maximum zoom cannot split', async () => {
    const source = buildSource(CLUSTER_OPTIONS.clusterMaxZoom + 1, [DENS_PARK, TANNADICE]);

    expect(await pressFeatures([CLUSTER], source)).toEqual({
      type: 'open',
      stadiumIds: ['dens-park', 'tannadice'],
    });
  });

  it('does nothing when the cluster no longer exists', async () => {
    expect(await pressFeatures([CLUSTER], buildSource(6, []))).toBeNull();
  });
});
