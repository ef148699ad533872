import { allowEmpty, countryCodeCell, createPatternCell, textCell } from './cellSchemas.js';
import { DEFAULT_DATA_DIRECTORY, readDataTable } from './dataTable.js';

/** A national association or, with a null `countryCode`, a confederation. */
export interface Association {
  code: string;
  countryCode: string | null;
  name: string;
}

export const associationCodeCell = createPatternCell(/^[A-Z]{2,8}$/, 'a FIFA code such as ENG');

/** The table is reference data, so every data directory uses the bundled one. */
export function readAssociations(): Promise<Association[]> {
  return readDataTable(
    DEFAULT_DATA_DIRECTORY,
    {
      fileName: 'associations.csv',
      entries: {
        code: associationCodeCell,
        country_code: allowEmpty(countryCodeCell),
        name: textCell,
      },
      requiredColumns: ['code', 'country_code', 'name'],
    },
    (row) => ({ code: row.code, countryCode: row.country_code, name: row.name }),
  );
}
