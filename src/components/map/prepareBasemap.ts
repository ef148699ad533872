import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import type { BasemapUrls } from '../../config/mapStyle';
import { archiveModule, GLYPH_FILE_TEMPLATE, glyphModules } from './basemapAssets';

async function resolveLocalUri(assetModule: number | string): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri after downloadAsync`);
  return localUri;
}

/** MapLibre finds glyphs by a URL template, but each asset has an unrelated, hashed file name. */
async function copyGlyphs(): Promise<Directory> {
  const directory = new Directory(Paths.cache, 'map-glyphs');
  directory.create({ idempotent: true });
  await Promise.all(
    Object.entries(glyphModules).map(async ([fileName, assetModule]) => {
      const source = new File(await resolveLocalUri(assetModule));
      await source.copy(new File(directory, fileName), { overwrite: true });
    }),
  );
  return directory;
}

/** Makes the bundled basemap available as files, which MapLibre Native needs for range reads. */
export async function prepareBasemap(): Promise<BasemapUrls> {
  const [archive, glyphDirectory] = await Promise.all([
    resolveLocalUri(archiveModule),
    copyGlyphs(),
  ]);
  // Paths.join would percent-encode the template's braces.
  const directoryUri = glyphDirectory.uri.replace(/\/$/, '');
  return { archive, glyphs: `${directoryUri}/${GLYPH_FILE_TEMPLATE}` };
}
