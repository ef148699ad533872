import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { findSavedPlace, type NamedPlace } from '../../domain/savedPlaces';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { playSelectionHaptic } from '../../services/haptics';
import { IconButton } from '../ui/IconButton';

export function SaveStar({ place }: { place: NamedPlace }) {
  const { t } = useTranslation();
  const { places, savePlace, deletePlace } = useSavedPlaces();
  const savedPlace = findSavedPlace(places, place);
  return (
    <IconButton
      icon={savedPlace ? 'star' : 'star-outline'}
      color={savedPlace ? 'star' : 'textSecondary'}
      accessibilityLabel={t(savedPlace ? 'places.unsave' : 'places.save', { place: place.label })}
      onPress={() => {
        // On Android, the keyboard would cover the toast.
        Keyboard.dismiss();
        playSelectionHaptic();
        if (savedPlace) deletePlace(savedPlace);
        else void savePlace(place);
      }}
    />
  );
}
