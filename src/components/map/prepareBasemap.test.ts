import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { prepareBasemap } from './prepareBasemap';

jest.mock('./basemapAssets', () => ({
  GLYPH_FILE_TEMPLATE: '{fontstack}_{range}.pbf',
  archiveModule: 'basemap.pmtiles',
  glyphModules: { 'InterBold_0-255.pbf': 'bold.pbf' },
}));

/** Like the native module, stores each asset in the cache under a name of its own. */
function mockAssetDownloads(content: string) {
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    const file = new File(Paths.cache, `ExponentAsset-${this.uri}`);
    file.write(content);
    this.localUri = file.uri;
    return this;
  });
}

function openGlyphFile(template: string): File {
  return new File(template.replace('{fontstack}', 'InterBold').replace('{range}', '0-255'));
}

describe('prepareBasemap', () => {
  afterEach(() => jest.restoreAllMocks());

  it('returns the local file of the archive', async () => {
    mockAssetDownloads('tiles');

    const { archive } = await prepareBasemap();

    expect(await new File(archive).text()).toBe('tiles');
  });

  it('puts glyphs where the URL template points', async () => {
    mockAssetDownloads('glyphs');

    const { glyphs } = await prepareBasemap();

    expect(await openGlyphFile(glyphs).text()).toBe('glyphs');
  });

  it('replaces the glyphs of an earlier app version', async () => {
    mockAssetDownloads('old glyphs');
    await prepareBasemap();
    mockAssetDownloads('new glyphs');

    const { glyphs } = await prepareBasemap();

    expect(await openGlyphFile(glyphs).text()).toBe('new glyphs');
  });

  it('rejects when an asset cannot be stored', async () => {
    jest.spyOn(Asset.prototype, 'downloadAsync').mockRejectedValue(new Error('ENOSPC'));

    await expect(prepareBasemap()).rejects.toThrow('ENOSPC');
  });
});
