import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Screen, ScreenHeader, useContentStyle } from '../../components/ui/Screen';
import { StatusView } from '../../components/ui/StatusView';
import { spacing } from '../../config/theme';
import type { SavedPlace } from '../../domain/savedPlaces';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { useOpenTab } from '../../hooks/useTabNavigation';
import { PlaceOptionsSheet } from './PlaceOptionsSheet';
import { PlaceRow } from './PlaceRow';
import { RenameDialog } from './RenameDialog';

export function PlacesScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const contentStyle = useContentStyle({ isAboveBar: true });
  const { places, reorderPlace } = useSavedPlaces();
  const [optionsPlace, setOptionsPlace] = useState<SavedPlace | null>(null);
  const [renamedPlace, setRenamedPlace] = useState<SavedPlace | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('places.title')} />
      {places.length === 0 ? (
        <StatusView icon="star-outline" title={t('places.emptyTitle')} message={t('places.empty')}>
          <Button
            label={t('firstLaunch.searchPlace')}
            icon="search"
            onPress={() => openTab('Search')}
          />
        </StatusView>
      ) : (
        <ReorderableList
          data={places}
          keyExtractor={(place) => place.id}
          contentContainerStyle={contentStyle}
          onReorder={({ from, to }) => reorderPlace(from, to)}
          renderItem={({ item }) => (
            <PlaceRow place={item} onOpenOptions={() => setOptionsPlace(item)} />
          )}
          ListFooterComponent={
            <AppText variant="caption" color="textSecondary" style={styles.hint}>
              {t('places.hint')}
            </AppText>
          }
        />
      )}
      {optionsPlace && (
        <PlaceOptionsSheet
          place={optionsPlace}
          onRename={() => setRenamedPlace(optionsPlace)}
          onClose={() => setOptionsPlace(null)}
        />
      )}
      {renamedPlace && <RenameDialog place={renamedPlace} onClose={() => setRenamedPlace(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.xs, paddingTop: 10 } });
