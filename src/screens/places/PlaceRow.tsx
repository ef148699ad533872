import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { CardSlice } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { TOUCH_TARGET_SIZE } from '../../config/theme';
import type { SavedPlace } from '../../domain/savedPlaces';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { useShowOnMap } from '../../hooks/useTabNavigation';
import { playSelectionHaptic } from '../../services/haptics';
import { useMoveActions } from './useMoveActions';

/** A drag that starts after the finger has lifted never ends, so a mere tap must not start one. */
const HANDLE_PRESS_DELAY_MS = 100;

export function PlaceRow({
  place,
  onOpenOptions,
}: {
  place: SavedPlace;
  onOpenOptions: () => void;
}) {
  const { t } = useTranslation();
  const { places } = useSavedPlaces();
  const showOnMap = useShowOnMap();
  const drag = useReorderableDrag();
  const moveActions = useMoveActions(place);

  function startDrag(): void {
    playSelectionHaptic();
    drag();
  }

  return (
    <CardSlice index={places.indexOf(place)} count={places.length}>
      <ListRow
        testID="place-row"
        icon="location"
        title={place.label}
        subtitle={place.description}
        onPress={() => showOnMap(place)}
        onLongPress={startDrag}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ name }) => name === nativeEvent.actionName)?.movePlace()
        }
        actions={
          <>
            <IconButton
              icon="ellipsis-horizontal"
              accessibilityLabel={t('places.options', { place: place.label })}
              onPress={onOpenOptions}
            />
            <Pressable
              testID="drag-handle"
              aria-hidden
              tabIndex={-1}
              onLongPress={startDrag}
              delayLongPress={HANDLE_PRESS_DELAY_MS}
              style={styles.dragHandle}
            >
              <Icon name="reorder-three" size={24} />
            </Pressable>
          </>
        }
      />
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  dragHandle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
