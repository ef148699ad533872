import type pg from 'pg';
import { rebuildSearchIndex } from '../../search/rebuildSearchIndex.js';
import { readAssociations } from '../config/associations.js';
import { readClubAliases } from '../config/clubAliases.js';
import { DEFAULT_DATA_DIRECTORY } from '../config/dataTable.js';
import { runImportSession, upsertRows, type ImportSessionOptions } from '../database.js';
import { InputError } from '../InputError.js';
import type { SourceFile } from '../parsers/parseFixtures.js';
import { parseCatalogFile } from './catalogFile.js';
import { locateRecords } from './locateRecords.js';
import { diffRows, mergeCatalog } from './mergeCatalog.js';
import { selectCatalog, writeProjectCatalog } from './storedCatalog.js';

export interface CatalogImportOptions extends ImportSessionOptions {
  file: SourceFile;
  addsClubs?: boolean;
  dataDirectory?: string;
}

export interface CatalogReport {
  acceptedRowCount: number;
  addedStadiumCount: number;
  updatedStadiumCount: number;
  addedClubCount: number;
  updatedClubCount: number;
  photoCount: number;
  rejections: string[];
  unsettledClubs: string[];
}

async function importInTransaction(
  client: pg.ClientBase,
  { file, addsClubs = false, dataDirectory = DEFAULT_DATA_DIRECTORY }: CatalogImportOptions,
): Promise<CatalogReport> {
  const catalogFile = parseCatalogFile(file);
  const records = await locateRecords(client, catalogFile, await readAssociations());
  const { incompleteClubKeys, rejections } = catalogFile;
  if (records.length === 0) {
    throw new InputError([`${file.location}: no valid row`, ...rejections.slice(0, 10)].join('\n'));
  }

  await writeProjectCatalog(client, dataDirectory);
  const catalog = await selectCatalog(client);
  const aliases = await readClubAliases(dataDirectory);
  const merged = mergeCatalog({ catalog, records, incompleteClubKeys, aliases, addsClubs });
  const stadiums = diffRows(catalog.stadiums, merged.catalog.stadiums);
  const clubs = diffRows(catalog.clubs, merged.catalog.clubs);
  await upsertRows(client, 'stadiums', [...stadiums.added, ...stadiums.updated]);
  await upsertRows(client, 'clubs', [...clubs.added, ...clubs.updated]);
  await rebuildSearchIndex(client);

  return {
    acceptedRowCount: records.length,
    addedStadiumCount: stadiums.added.length,
    updatedStadiumCount: stadiums.updated.length,
    addedClubCount: clubs.added.length,
    updatedClubCount: clubs.updated.length,
    photoCount: merged.catalog.stadiums.filter((stadium) => stadium.photo_url).length,
    rejections,
    unsettledClubs: merged.unsettledClubs,
  };
}

/** Merges a club and stadium CSV into the catalog in one transaction. Needs the gazetteer. */
export function importCatalog(
  pool: pg.Pool,
  options: CatalogImportOptions,
): Promise<CatalogReport> {
  return runImportSession(pool, options, (runTransaction) =>
    runTransaction((client) => importInTransaction(client, options)),
  );
}
