import assert from 'node:assert/strict';
import { test } from 'node:test';

import { area } from 'clipper2-ts';

import { separateRings, type TileRing, unionRings } from './polygonUnion.js';

function buildSquare(left: number, top: number, size: number): TileRing {
  const [right, bottom] = [left + size, top + size];
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ];
}

/** Outer rings have a positive area, and holes a negative one. */
function measureAreas(rings: TileRing[]): number[] {
  return rings.map((ring) => area(ring.map(([x, y]) => ({ x, y }))));
}

test('unionRings joins adjacent polygons', () => {
  const rings = unionRings([buildSquare(0, 0, 10), buildSquare(10, 0, 10)]);

  assert.deepEqual(measureAreas(rings), [200]);
});

test('unionRings turns a hole that crosses its outer ring into a notch', () => {
  const rings = unionRings([buildSquare(0, 0, 10), buildSquare(8, 2, 4).reverse()]);

  assert.deepEqual(measureAreas(rings), [92]);
});

test('unionRings lists an island after its sea, not after a lake on the island', () => {
  const [lake, island, sea] = [buildSquare(4, 4, 2), buildSquare(2, 2, 6), buildSquare(0, 0, 10)];

  assert.deepEqual(measureAreas(unionRings([lake, island.reverse(), sea])), [4, 100, -36]);
});

test('unionRings lists an island in a lake after that lake', () => {
  const rings = [
    buildSquare(0, 0, 20),
    buildSquare(2, 2, 16).reverse(),
    buildSquare(4, 4, 10),
    buildSquare(6, 6, 2).reverse(),
  ];

  assert.deepEqual(measureAreas(unionRings(rings)), [100, -4, 400, -256]);
});

test('separateRings leaves no shared vertex between holes that touch', () => {
  const holes = [buildSquare(4, 4, 6).reverse(), buildSquare(10, 10, 6).reverse()];

  const rings = separateRings([buildSquare(0, 0, 20), ...holes]);

  assert.deepEqual(measureAreas(rings), [484, -16, -16]);
});
