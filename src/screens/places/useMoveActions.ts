import { useTranslation } from 'react-i18next';
import type { SavedPlace } from '../../domain/savedPlaces';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';

const MOVES = [
  { name: 'moveUp', icon: 'arrow-up', indexOffset: -1 },
  { name: 'moveDown', icon: 'arrow-down', indexOffset: 1 },
] as const;

/** The alternatives to dragging that are possible for `place`. */
export function useMoveActions(place: SavedPlace) {
  const { t } = useTranslation();
  const { places, reorderPlace } = useSavedPlaces();
  const index = places.findIndex(({ id }) => id === place.id);
  return MOVES.filter(({ indexOffset }) => places[index + indexOffset]).map(
    ({ name, icon, indexOffset }) => ({
      name,
      icon,
      label: t(`places.${name}`),
      movePlace: () => reorderPlace(index, index + indexOffset),
    }),
  );
}
