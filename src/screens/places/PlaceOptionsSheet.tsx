import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import type { SavedPlace } from '../../domain/savedPlaces';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { useMoveActions } from './useMoveActions';

interface PlaceOptionsSheetProps {
  place: SavedPlace;
  onRename: () => void;
  onClose: () => void;
}

export function PlaceOptionsSheet({ place, onRename, onClose }: PlaceOptionsSheetProps) {
  const { t } = useTranslation();
  const { deletePlace } = useSavedPlaces();
  const moveActions = useMoveActions(place);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={place.label} subtitle={place.description} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="pencil"
          title={t('places.rename')}
          trailing={null}
          onPress={() => closeAndRun(onRename)}
        />
        {moveActions.map(({ name, icon, label, movePlace }) => (
          <ListRow
            key={name}
            icon={icon}
            title={label}
            trailing={null}
            onPress={() => closeAndRun(movePlace)}
          />
        ))}
        <ListRow
          icon="trash-outline"
          title={t('places.delete')}
          trailing={null}
          isDestructive
          onPress={() => closeAndRun(() => deletePlace(place))}
        />
      </RowGroup>
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
