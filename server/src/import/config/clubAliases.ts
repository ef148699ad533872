import { associationCodeCell } from './associations.js';
import { createPatternCell, listCell } from './cellSchemas.js';
import { readDataTable } from './dataTable.js';

/** States which club a source means by `names` within one association. */
export interface ClubAlias {
  associationCode: string;
  /** A Wikidata id, or an id of clubs.csv. */
  club: string;
  names: string[];
}

export function readClubAliases(dataDirectory: string): Promise<ClubAlias[]> {
  return readDataTable(
    dataDirectory,
    {
      fileName: 'club-aliases.csv',
      isOptional: true,
      entries: {
        association_code: associationCodeCell,
        club: createPatternCell(/^(?:Q\d+|[a-z0-9-]+)$/, 'a Wikidata id or an id of clubs.csv'),
        names: listCell,
      },
      requiredColumns: ['association_code', 'club', 'names'],
    },
    (row) => ({
      associationCode: row.association_code,
      club: row.club,
      names: row.names,
    }),
  );
}
