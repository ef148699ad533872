import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../components/ui/toast';
import { useServices } from '../context/AppContext';
import {
  insertPlace,
  MAX_PLACE_LABEL_LENGTH,
  movePlace,
  removePlace,
  type NamedPlace,
  type SavedPlace,
} from '../domain/savedPlaces';

export function useSavedPlaces() {
  const { t } = useTranslation();
  const { stores, telemetry, createId } = useServices();
  const store = stores.places;

  return {
    places: useStore(store),
    async savePlace({ label, description, lat, lon }: NamedPlace) {
      const place = {
        id: createId(),
        label: [...label].slice(0, MAX_PLACE_LABEL_LENGTH).join(''),
        description,
        lat,
        lon,
        createdAt: new Date().toISOString(),
        sortIndex: store.getState().length,
      };
      void telemetry.track({ name: 'place_saved' });
      const isSaved = await store.update((places) => insertPlace(places, place));
      if (isSaved) showToast(t('places.saved', { place: label }));
    },
    deletePlace(place: SavedPlace) {
      showToast(t('places.deleted', { place: place.label }), {
        label: t('common.undo'),
        onPress: () => store.update((places) => insertPlace(places, place)),
      });
      void store.update((places) => removePlace(places, place.id));
    },
    renamePlace(id: string, label: string) {
      void store.update((places) =>
        places.map((place) => (place.id === id ? { ...place, label: label.trim() } : place)),
      );
    },
    reorderPlace(fromIndex: number, toIndex: number) {
      void store.update((places) => movePlace(places, fromIndex, toIndex));
    },
  };
}
