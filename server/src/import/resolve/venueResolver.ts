import { normalizeName } from '../../text/normalizeName.js';
import type { Competition } from '../config/competitions.js';
import type { Catalog, StadiumRow } from '../config/projectCatalog.js';
import { groupBy } from '../groupBy.js';
import { findClosestNames, formatEntity, type UnresolvedName } from './closestNames.js';

export type VenueResolver = (
  competition: Competition,
  venue: string,
  homeStadium: StadiumRow | undefined,
) => StadiumRow | UnresolvedName;

export function getStadiumNames(stadium: StadiumRow): string[] {
  return [stadium.name, ...stadium.aliases].map(normalizeName);
}

/** Narrows stadiums of one name to those that `cityNames`, the text after the name, can mean. */
function filterNamesakes(namesakes: StadiumRow[], cityNames: string[], homeStadium?: StadiumRow) {
  const inCity = namesakes.filter((stadium) => cityNames.includes(normalizeName(stadium.city)));
  const plausible = inCity.length > 0 ? inCity : namesakes;
  if (homeStadium && plausible.includes(homeStadium)) return [homeStadium];
  // External rows include generic names such as "Stadio Comunale", so their city must agree.
  if (inCity.length === 0 && cityNames.length > 0) {
    return namesakes.filter((stadium) => stadium.origin === 'project');
  }
  return plausible;
}

/**
 * Resolves a stadium id, `Stadium` or `Stadium, City`. A name is looked up in the countries in
 * which the association's clubs play, or everywhere for a continental cup.
 */
export function createVenueResolver({ stadiums, clubs }: Catalog): VenueResolver {
  const stadiumsById = new Map(stadiums.map((stadium) => [stadium.id, stadium]));
  const indexesByAssociation = new Map<string, Map<string, StadiumRow[]>>();

  function buildIndex({ code, countryCode }: Competition['association']) {
    const countryCodes = new Set([countryCode]);
    for (const club of clubs.filter(({ association_code }) => association_code === code)) {
      countryCodes.add(stadiumsById.get(club.home_stadium_id ?? '')?.country_code ?? countryCode);
    }
    return groupBy(
      stadiums.filter((stadium) => countryCode === null || countryCodes.has(stadium.country_code)),
      getStadiumNames,
    );
  }

  return ({ association }, venue, homeStadium) => {
    const stadiumWithId = stadiumsById.get(venue);
    if (stadiumWithId) return stadiumWithId;
    const index = indexesByAssociation.get(association.code) ?? buildIndex(association);
    indexesByAssociation.set(association.code, index);

    const [name = '', ...cityNames] = venue.split(',').map(normalizeName);
    const fullNameMatches = index.get(normalizeName(venue));
    const namesakes = fullNameMatches
      ? filterNamesakes(fullNameMatches, [], homeStadium)
      : filterNamesakes(index.get(name) ?? [], cityNames, homeStadium);
    if (namesakes[0] && namesakes.length === 1) return namesakes[0];
    const isAmbiguous = namesakes.length > 1;
    return {
      kind: 'venue',
      name: venue,
      problem: isAmbiguous ? 'ambiguous' : 'unknown',
      candidates: isAmbiguous ? namesakes.map(formatEntity) : findClosestNames(name, index),
    };
  };
}
