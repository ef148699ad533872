import type { Feature, Position } from 'geojson';

import { MAX_ZOOM } from '../../config/mapStyle';
import { TOUCH_TARGET_SIZE } from '../../config/theme';
import { calculateDistanceKm } from '../../domain/distance';
import { fitCamera, type MapCamera, type Viewport } from './camera';

/** Clustering stays on at the maximum zoom, so that no pin ever hides another. */
export const CLUSTER_OPTIONS = {
  cluster: true,
  clusterRadius: 30,
  clusterMaxZoom: Math.floor(MAX_ZOOM),
};

/** A press selects among the features within this distance. */
export const HIT_SLOP = TOUCH_TARGET_SIZE / 2;

const CLUSTER_FIT_MARGIN = { horizontal: 64, vertical: 48 };

/** Keeps some surroundings in view, unless the cluster needs a higher zoom to split. */
const PREFERRED_MAX_ZOOM = 11;

/** iOS converts zoom to altitude and back, and can end just below a whole zoom. */
const EXPANSION_ZOOM_MARGIN = 0.25;

export interface ClusterSource {
  getClusterExpansionZoom(clusterId: number): Promise<number>;
  getClusterLeaves(clusterId: number, limit: number, offset: number): Promise<Feature[]>;
}

export interface PinPress {
  position: Position;
  /** The pin source's rendered features within HIT_SLOP. */
  features: Feature[];
  source: ClusterSource;
}

export type PinPressAction =
  { type: 'open'; stadiumIds: string[] } | { type: 'zoom'; camera: MapCamera };

function getPosition({ geometry }: Feature): Position {
  return geometry.type === 'Point' ? geometry.coordinates : [];
}

function getStadiumId({ properties }: Feature): string {
  return String(properties?.stadiumId);
}

function findNearestFeature(features: Feature[], [lon = 0, lat = 0]: Position) {
  const measureDistance = (feature: Feature) => {
    const [featureLon = 0, featureLat = 0] = getPosition(feature);
    return calculateDistanceKm({ lon, lat }, { lon: featureLon, lat: featureLat });
  };
  return [...features].sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}

export async function resolvePinPress(
  { position, features, source }: PinPress,
  viewport: Viewport,
): Promise<PinPressAction | null> {
  const feature = findNearestFeature(features, position);
  if (!feature) return null;
  if (feature.properties?.cluster_id === undefined) {
    return { type: 'open', stadiumIds: [getStadiumId(feature)] };
  }

  const clusterId = Number(feature.properties.cluster_id);
  const [expansionZoom, leaves] = await Promise.all([
    source.getClusterExpansionZoom(clusterId),
    source.getClusterLeaves(clusterId, Number(feature.properties.point_count), 0),
  ]);
  if (leaves.length === 0) return null;
  if (expansionZoom > MAX_ZOOM) return { type: 'open', stadiumIds: leaves.map(getStadiumId) };

  const minZoom = expansionZoom + EXPANSION_ZOOM_MARGIN;
  const camera = fitCamera(leaves.map(getPosition), viewport, {
    margin: CLUSTER_FIT_MARGIN,
    minZoom,
    maxZoom: Math.max(minZoom, PREFERRED_MAX_ZOOM),
  });
  return { type: 'zoom', camera };
}
