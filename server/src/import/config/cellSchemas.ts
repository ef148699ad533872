import { IANAZone } from 'luxon';
import * as v from 'valibot';

/** Makes an empty cell null. */
export function allowEmpty<Schema extends v.GenericSchema<string, unknown>>(schema: Schema) {
  return v.pipe(
    v.string(),
    v.transform((text): string | null => text || null),
    v.nullable(schema),
  );
}

export function createPatternCell(pattern: RegExp, expectation: string) {
  return v.pipe(v.string(), v.regex(pattern, `must be ${expectation}`));
}

export function createChoiceCell<const Choice extends string>(choices: readonly Choice[]) {
  return v.pipe(
    v.string(),
    v.toLowerCase(),
    v.picklist(choices, `must be ${choices.join(' or ')}`),
  );
}

/** Accepts `12300`, `12,300`, `12.300`, `12 300` and `12300.0`. */
export function createIntegerCell(minimum: number, maximum: number) {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.regex(/^(?:\d+|\d{1,3}(?:[,. '’]\d{3})+)(?:[.,]00?)?$/, message),
    v.transform((text) => Number(text.replace(/[.,]00?$/, '').replace(/\D/g, ''))),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

/** Accepts a decimal point or a decimal comma. */
function createDegreesCell(limit: number) {
  const message = `must be decimal degrees from -${limit} to ${limit}`;
  return v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.regex(/^[-+−]?\d*[.,]?\d+(?:e[-+]?\d+)?$/i, message),
    v.transform((text) => Number(text.replace(',', '.').replace('−', '-'))),
    v.minValue(-limit, message),
    v.maxValue(limit, message),
  );
}

export const textCell = v.pipe(v.string(), v.nonEmpty('is required'));
export const listCell = v.pipe(
  v.string(),
  v.transform((text) => text.split('|').flatMap((item) => item.trim() || [])),
);
export const idCell = createPatternCell(
  /^[a-z0-9][a-z0-9-]{0,79}$/,
  'lower-case letters, digits and hyphens',
);
export const wikidataIdCell = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/^https?:\/\/www\.wikidata\.org\/\w+\//, '').toUpperCase()),
  createPatternCell(/^Q\d{1,12}$/, 'a Wikidata id such as Q9617'),
);
export const countryCodeCell = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.toUpperCase(),
  createPatternCell(/^[A-Z]{2}$/, 'an ISO 3166-1 alpha-2 code'),
);
export const colorCell = v.pipe(
  createPatternCell(/^#?[0-9a-f]{6}$/i, 'a colour such as #c8102e'),
  v.transform((color) => `#${color.slice(-6).toLowerCase()}`),
);
export const httpUrlCell = v.pipe(
  createPatternCell(/^https?:\/\/[^\s/@]+\.[^\s/@]+(?:\/|$)/i, 'an http or https URL'),
  v.url('must be an http or https URL'),
);
export const timeZoneCell = v.pipe(
  v.string(),
  v.check((zone) => IANAZone.create(zone).isValid, 'must be an IANA time zone'),
);
export const latitudeCell = createDegreesCell(90);
export const longitudeCell = createDegreesCell(180);
export const capacityCell = createIntegerCell(100, 150_000);

export const GENDERS = ['men', 'women'] as const;
export type Gender = (typeof GENDERS)[number];
export const genderCell = v.pipe(
  allowEmpty(createChoiceCell(GENDERS)),
  v.transform((gender): Gender => gender ?? 'men'),
);
