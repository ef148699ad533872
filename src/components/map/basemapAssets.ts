import archive from '../../../assets/map/basemap.pmtiles';
import bold0 from '../../../assets/map/glyphs/InterBold_0-255.pbf';
import bold256 from '../../../assets/map/glyphs/InterBold_256-511.pbf';
import bold512 from '../../../assets/map/glyphs/InterBold_512-767.pbf';
import bold7680 from '../../../assets/map/glyphs/InterBold_7680-7935.pbf';
import bold8192 from '../../../assets/map/glyphs/InterBold_8192-8447.pbf';
import medium0 from '../../../assets/map/glyphs/InterMedium_0-255.pbf';
import medium256 from '../../../assets/map/glyphs/InterMedium_256-511.pbf';
import medium512 from '../../../assets/map/glyphs/InterMedium_512-767.pbf';
import medium7680 from '../../../assets/map/glyphs/InterMedium_7680-7935.pbf';
import medium8192 from '../../../assets/map/glyphs/InterMedium_8192-8447.pbf';

export const archiveModule = archive;

export const GLYPH_FILE_TEMPLATE = '{fontstack}_{range}.pbf';

/** Asset modules by file name. */
export const glyphModules: Record<string, number | string> = {
  'InterBold_0-255.pbf': bold0,
  'InterBold_256-511.pbf': bold256,
  'InterBold_512-767.pbf': bold512,
  'InterBold_7680-7935.pbf': bold7680,
  'InterBold_8192-8447.pbf': bold8192,
  'InterMedium_0-255.pbf': medium0,
  'InterMedium_256-511.pbf': medium256,
  'InterMedium_512-767.pbf': medium512,
  'InterMedium_7680-7935.pbf': medium7680,
  'InterMedium_8192-8447.pbf': medium8192,
};
