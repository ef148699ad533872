import { associationCodeCell } from './associations.js';
import { listCell, wikidataIdCell } from './cellSchemas.js';
import { readDataTable } from './dataTable.js';

/** States which club a source means by `names` within one association. */
export interface ClubAlias {
  associationCode: string;
  wikidataId: string;
  names: string[];
}

export function readClubAliases(dataDirectory: string): Promise<ClubAlias[]> {
  return readDataTable(
    dataDirectory,
    {
      fileName: 'club-aliases.csv',
      entries: {
        association_code: associationCodeCell,
        wikidata_id: wikidataIdCell,
        names: listCell,
      },
      requiredColumns: ['association_code', 'wikidata_id', 'names'],
    },
    (row) => ({
      associationCode: row.association_code,
      wikidataId: row.wikidata_id,
      names: row.names,
    }),
  );
}
