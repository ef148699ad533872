import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { spacing } from '../../config/theme';
import { useServices } from '../../context/AppContext';
import { useSelection } from '../../context/SelectionContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import type { StadiumPin } from '../../domain/fixtures';
import type { RootNavigation } from '../../navigation/routes';

interface MapCanvasProps {
  pins: StadiumPin[];
  topInset: number;
  bottomInset: number;
  cameraResetCount: number;
}

export function MapCanvas({ pins, topInset, bottomInset, cameraResetCount }: MapCanvasProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { MapView, telemetry } = useServices();
  const theme = useTheme();
  const styles = useStyles();
  const { anchor, filter } = useSelection();
  const [hasFailed, setHasFailed] = useState(false);
  const [overlappingPins, setOverlappingPins] = useState<StadiumPin[]>([]);
  const area = useMemo(
    () => anchor && { center: anchor, radiusKm: filter.radiusKm },
    [anchor, filter.radiusKm],
  );
  const insets = useMemo(() => ({ top: topInset, bottom: bottomInset }), [topInset, bottomInset]);

  function openStadium(stadiumId: string): void {
    setOverlappingPins([]);
    navigation.navigate('Stadium', { stadiumId });
  }

  function handleStadiumsPress(stadiumIds: string[]): void {
    const [stadiumId] = stadiumIds;
    if (stadiumId && stadiumIds.length === 1) openStadium(stadiumId);
    else setOverlappingPins(pins.filter((pin) => stadiumIds.includes(pin.stadiumId)));
  }

  function handleLoadError(): void {
    void telemetry.track({ name: 'map_load_failed' });
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <View style={[styles.failure, { paddingTop: topInset, paddingBottom: bottomInset }]}>
        <AppText isCentered>{t('map.tilesFailed')}</AppText>
        <Button
          label={t('map.retryTiles')}
          icon="refresh"
          onPress={() => setHasFailed(false)}
          style={styles.retry}
        />
      </View>
    );
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        theme={theme}
        area={area}
        pins={pins}
        insets={insets}
        cameraResetCount={cameraResetCount}
        accessibilityLabel={t('map.label')}
        onStadiumsPress={handleStadiumsPress}
        onLoadError={handleLoadError}
      />
      {overlappingPins.length > 0 && (
        <StadiumChooser
          pins={overlappingPins}
          onSelect={openStadium}
          onClose={() => setOverlappingPins([])}
        />
      )}
    </View>
  );
}

interface StadiumChooserProps {
  pins: StadiumPin[];
  onSelect: (stadiumId: string) => void;
  onClose: () => void;
}

function StadiumChooser({ pins, onSelect, onClose }: StadiumChooserProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.chooseStadium')} onClose={onClose}>
      <RowGroup>
        {pins.map(({ stadiumId, name, matchCount }) => (
          <ListRow
            key={stadiumId}
            icon="football"
            title={name}
            subtitle={t('common.matchCount', { count: matchCount })}
            onPress={() => onSelect(stadiumId)}
          />
        ))}
      </RowGroup>
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  failure: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.mapFailure,
  },
  retry: { flexGrow: 0, paddingHorizontal: spacing.xl },
}));
