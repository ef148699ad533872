import { calculateDistanceKm } from '../../geo/distance.js';
import { normalizeName } from '../../text/normalizeName.js';
import type { StadiumRow } from '../config/projectCatalog.js';
import { getStadiumNames } from '../resolve/venueResolver.js';
import type { CatalogRecord } from './catalogFile.js';

/** Beyond this, one of two records of a stadium has the wrong id or position. */
const MAX_SAME_STADIUM_KM = 1;
/** The two grounds of Dundee, the closest in professional football, are 200 m apart. */
const MAX_SAME_SITE_KM = 0.1;

/** A band is 1.1 km of latitude, so neighbours within MAX_SAME_STADIUM_KM are in adjacent bands. */
function getLatitudeBand(lat: number): number {
  return Math.round(lat * 100);
}

/** Finds the known stadium that a record of a catalog file describes. */
export class StadiumIndex {
  readonly #stadiumsByBand = new Map<number, StadiumRow[]>();
  readonly #stadiumsByWikidataId = new Map<string, StadiumRow>();

  constructor(stadiums: StadiumRow[]) {
    for (const stadium of stadiums) this.add(stadium);
  }

  add(stadium: StadiumRow): void {
    const band = getLatitudeBand(stadium.lat);
    this.#stadiumsByBand.set(band, [...(this.#stadiumsByBand.get(band) ?? []), stadium]);
    if (stadium.wikidata_id) this.#stadiumsByWikidataId.set(stadium.wikidata_id, stadium);
  }

  /** Returns the same building, whose photo and capacity the record may supply. */
  findSameStadium(record: CatalogRecord): StadiumRow | undefined {
    const wikidataId = record.stadium_wikidata_id;
    const neighbours = this.#findNeighbours(record);
    // A rebuilt ground often keeps its name and its site, but has another Wikidata id.
    return (
      neighbours.find((stadium) => wikidataId !== null && stadium.wikidata_id === wikidataId) ??
      neighbours.find(
        (stadium) => !(wikidataId && stadium.wikidata_id) && hasName(stadium, record.stadium_name),
      )
    );
  }

  /** Returns the stadium that adding the record's would duplicate, such as its successor. */
  findSameSite(record: CatalogRecord): StadiumRow | undefined {
    return (
      this.#stadiumsByWikidataId.get(record.stadium_wikidata_id ?? '') ??
      this.#findNeighbours(record).find(
        (stadium) =>
          hasName(stadium, record.stadium_name) ||
          calculateDistanceKm(stadium, record) <= MAX_SAME_SITE_KM,
      )
    );
  }

  /** Nearest first. */
  #findNeighbours(record: CatalogRecord): StadiumRow[] {
    const band = getLatitudeBand(record.lat);
    return [band - 1, band, band + 1]
      .flatMap((adjacentBand) => this.#stadiumsByBand.get(adjacentBand) ?? [])
      .filter((stadium) => calculateDistanceKm(stadium, record) <= MAX_SAME_STADIUM_KM)
      .sort((a, b) => calculateDistanceKm(a, record) - calculateDistanceKm(b, record));
  }
}

function hasName(stadium: StadiumRow, name: string): boolean {
  return getStadiumNames(stadium).includes(normalizeName(name));
}
