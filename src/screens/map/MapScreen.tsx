import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices, useSetting, useUpdateSettings } from '../../context/AppContext';
import { useSelection } from '../../context/SelectionContext';
import { useDeviceAnchor } from '../../hooks/useDeviceAnchor';
import { useNearbyFixtures } from '../../hooks/useNearbyFixtures';
import { useOpenTab } from '../../hooks/useTabNavigation';
import { FirstLaunchCard } from './FirstLaunchCard';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MapFooter } from './MapFooter';
import { getRestingSheetHeight, MatchSheet } from './MatchSheet';

export function MapScreen() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { stores, deviceStore } = useServices();
  const { anchor } = useSelection();
  const nearby = useNearbyFixtures();
  const isFirstLaunch = !useSetting('locationPrompted');
  const updateSettings = useUpdateSettings();
  const safeArea = useSafeAreaInsets();
  const [screenHeight, setScreenHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [cameraResetCount, setCameraResetCount] = useState(0);
  const sheetTop = useSharedValue(0);
  const restingSheetHeight = getRestingSheetHeight(screenHeight);

  /** Search does not open over a linked stadium, nor over the snapshot while offline. */
  function promptForPlace(): void {
    const showsSnapshot =
      !deviceStore.getState().isConnected && stores.snapshot.getState() !== null;
    if (navigation.isFocused() && !showsSnapshot) openTab('Search');
  }

  const { isLocating, requestDeviceAnchor } = useDeviceAnchor(promptForPlace);

  const handleLaunch = useEffectEvent(() => {
    if (!isFirstLaunch && !anchor && !stores.anchors.getState().followsDevice) promptForPlace();
  });
  useEffect(() => handleLaunch(), []);

  async function centerOnDevice(): Promise<void> {
    await requestDeviceAnchor();
    setCameraResetCount((count) => count + 1);
  }

  function answerFirstLaunch(action: () => unknown): void {
    updateSettings({ locationPrompted: true });
    action();
  }

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) =>
        setScreenHeight((height) => nativeEvent.layout.height || height)
      }
    >
      <MapCanvas
        pins={isFirstLaunch ? [] : nearby.pins}
        topInset={isFirstLaunch ? safeArea.top : controlsHeight}
        bottomInset={restingSheetHeight}
        cameraResetCount={cameraResetCount}
      />
      {isFirstLaunch ? (
        <FirstLaunchCard
          onUseLocation={() => answerFirstLaunch(centerOnDevice)}
          onSearch={() => answerFirstLaunch(() => openTab('Search'))}
        />
      ) : (
        <>
          <MapControls onHeightChange={setControlsHeight} />
          <MapFooter
            sheetTop={sheetTop}
            minTop={controlsHeight}
            isLocating={isLocating}
            onLocate={() => void centerOnDevice()}
          />
          {screenHeight > 0 && (
            <MatchSheet
              nearby={nearby}
              screenHeight={screenHeight}
              sheetTop={sheetTop}
              isLocating={isLocating}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
