import { expect, it } from 'vitest';

import { decodeRoadGraphFile } from '../../src/eta/roadGraphFile.js';

it('rejects a road graph of another format version', () => {
  const versionColumn = Buffer.from(Int32Array.of(1, 2).buffer);

  expect(() => decodeRoadGraphFile(versionColumn)).toThrow('must be 1, received 2');
});
