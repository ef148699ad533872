import {
  area,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  type Path64,
  pointInPolygon,
  PointInPolygonResult,
  union,
} from 'clipper2-ts';

export type TileRing = [number, number][];

const MITER_LIMIT = 4;

function toPath(ring: TileRing): Path64 {
  return ring.map(([x, y]) => ({ x, y }));
}

function toClosedRing(path: Path64): TileRing {
  return [...path, ...path.slice(0, 1)].map(({ x, y }) => [x, y]);
}

/** The paths of a union can touch but never cross, so one vertex off the boundary decides. */
function containsPath(outer: Path64, inner: Path64): boolean {
  for (const point of inner) {
    const result = pointInPolygon(point, outer);
    if (result !== PointInPolygonResult.IsOn) return result === PointInPolygonResult.IsInside;
  }
  return true;
}

/**
 * Merges rings into valid polygons, each outer ring followed by its holes. Clipping and
 * simplification leave rings that cross each other, which MapLibre's triangulation renders as sea
 * over land, up to the edge of a tile.
 */
export function unionRings(rings: TileRing[]): TileRing[] {
  const paths = union(rings.map(toPath), FillRule.Positive).map((path) => ({
    path,
    size: area(path),
  }));

  // Clipper's PolyTree can list an outer ring among the holes where rings touch, so holes are
  // assigned here, each to the smallest outer ring that contains it.
  const polygons = paths
    .filter(({ size }) => size > 0)
    .sort((first, second) => first.size - second.size)
    .map(({ path, size }) => ({ outer: path, size, holes: [] as Path64[] }));
  for (const hole of paths.filter(({ size }) => size < 0)) {
    polygons
      .find(({ outer, size }) => size > -hole.size && containsPath(outer, hole.path))
      ?.holes.push(hole.path);
  }
  return polygons.flatMap(({ outer, holes }) => [outer, ...holes].map(toClosedRing));
}

/**
 * Grows valid polygons by one tile unit. That separates holes which touch each other or their outer
 * ring; MapLibre's triangulation can otherwise fill them.
 */
export function separateRings(rings: TileRing[]): TileRing[] {
  const paths = inflatePaths(rings.map(toPath), 1, JoinType.Miter, EndType.Polygon, MITER_LIMIT);
  return unionRings(paths.map(toClosedRing));
}
