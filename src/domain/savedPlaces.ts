import { calculateDistanceKm, type Coordinates } from './distance';

export const MAX_PLACE_LABEL_LENGTH = 60;

const SAME_PLACE_DISTANCE_KM = 0.05;

export interface NamedPlace extends Coordinates {
  label: string;
  /** Where the place is, such as "Dortmund, Germany". Renaming keeps it. */
  description: string;
}

export interface SavedPlace extends NamedPlace {
  id: string;
  createdAt: string;
  sortIndex: number;
}

export function findSavedPlace(
  places: SavedPlace[],
  position: Coordinates,
): SavedPlace | undefined {
  return places.find((place) => calculateDistanceKm(place, position) < SAME_PLACE_DISTANCE_KM);
}

export function validatePlaceLabel(label: string): 'empty' | 'tooLong' | null {
  const characterCount = [...label.trim()].length;
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_PLACE_LABEL_LENGTH ? 'tooLong' : null;
}

function assignSortIndexes(places: SavedPlace[]): SavedPlace[] {
  return places.map((place, sortIndex) => ({ ...place, sortIndex }));
}

/** Inserts `place` at its `sortIndex`, unless its position is already saved. */
export function insertPlace(places: SavedPlace[], place: SavedPlace): SavedPlace[] {
  if (findSavedPlace(places, place)) return places;
  const { sortIndex } = place;
  return assignSortIndexes([...places.slice(0, sortIndex), place, ...places.slice(sortIndex)]);
}

export function removePlace(places: SavedPlace[], id: string): SavedPlace[] {
  return assignSortIndexes(places.filter((place) => place.id !== id));
}

export function movePlace(places: SavedPlace[], fromIndex: number, toIndex: number): SavedPlace[] {
  const reorderedPlaces = [...places];
  reorderedPlaces.splice(toIndex, 0, ...reorderedPlaces.splice(fromIndex, 1));
  return assignSortIndexes(reorderedPlaces);
}
