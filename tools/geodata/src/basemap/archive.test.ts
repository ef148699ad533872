import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeArchive, verifyArchive } from './archive.js';
import type { Tile } from './tiles.js';

const ZOOM = 6;

function buildTiles(createContent: (x: number, y: number) => string): Tile[] {
  return Array.from({ length: 4 ** ZOOM }, (_, index) => {
    const [x, y] = [index % 2 ** ZOOM, Math.floor(index / 2 ** ZOOM)];
    return { zoom: ZOOM, x, y, data: Buffer.from(createContent(x, y)) };
  });
}

test('the reference reader returns distinct and repeated tiles from several leaves', async () => {
  const tiles = buildTiles((x, y) => (x < 8 ? 'sea' : `land ${x}/${y}`));

  await assert.doesNotReject(verifyArchive(encodeArchive(tiles, {}), tiles));
});

test('encodeArchive stores equal tiles once', () => {
  const tiles = buildTiles(() => 'sea');

  assert.ok(encodeArchive(tiles, {}).length < 300);
});

test('verifyArchive names a tile that differs', async () => {
  const tile = { zoom: 1, x: 0, y: 1, data: Buffer.from('sea') };

  const verification = verifyArchive(encodeArchive([tile], {}), [
    { ...tile, data: Buffer.from('land') },
  ]);

  await assert.rejects(verification, /Tile 1\/0\/1/);
});
