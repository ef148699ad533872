import BottomSheet, { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFixtureListProps } from '../../components/match/useFixtureListProps';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import {
  SHEET_ACCESSIBILITY_PROPS,
  SheetBackground,
  SheetGrabber,
} from '../../components/ui/Sheet';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { Touchable } from '../../components/ui/Touchable';
import { spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useSelection } from '../../context/SelectionContext';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { useNearbyFixtures } from '../../hooks/useNearbyFixtures';
import { EmptyMatchList } from './EmptyMatchList';
import { TOP_BAR_HEIGHT } from './MapControls';

const COLLAPSED_HEIGHT = 64;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;

type NearbyFixtures = ReturnType<typeof useNearbyFixtures>;

export function getRestingSheetHeight(screenHeight: number): number {
  return Math.max(Math.round(screenHeight * 0.37), 220);
}

interface MatchSheetProps {
  nearby: NearbyFixtures;
  screenHeight: number;
  sheetTop: SharedValue<number>;
  isLocating: boolean;
}

export function MatchSheet({ nearby, screenHeight, sheetTop, isLocating }: MatchSheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const { top } = useSafeAreaInsets();
  const { anchor, filter, view, isOffline } = useSelection();
  const isLoading = !view && (anchor ? !isOffline : isLocating);
  const [emptyStateHeight, setEmptyStateHeight] = useState(0);
  const minContentHeight = isLoading || nearby.matchCount > 0 ? 0 : emptyStateHeight;
  const listProps = useFixtureListProps('day');
  const snapPoints = useMemo(() => {
    const expandedHeight = screenHeight - top - TOP_BAR_HEIGHT - spacing.lg;
    // At rest the sheet shows an empty state's buttons, but leaves the date chips uncovered.
    const fittedHeight = Math.min(
      COLLAPSED_HEIGHT + minContentHeight + spacing.sm,
      expandedHeight - TOUCH_TARGET_SIZE,
    );
    const restingHeight = Math.max(getRestingSheetHeight(screenHeight), fittedHeight);
    return [COLLAPSED_HEIGHT, restingHeight, expandedHeight];
  }, [screenHeight, top, minContentHeight]);

  return (
    <BottomSheet
      {...SHEET_ACCESSIBILITY_PROPS}
      ref={sheetRef}
      index={RESTING_INDEX}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      animatedPosition={sheetTop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetGrabber}
      onChange={(index) => setIsExpanded(index === EXPANDED_INDEX)}
    >
      <SheetHeader
        nearby={nearby}
        isExpanded={isExpanded}
        onToggle={() => sheetRef.current?.snapToIndex(isExpanded ? RESTING_INDEX : EXPANDED_INDEX)}
      />
      <BottomSheetSectionList
        {...listProps}
        // A new selection starts at the top of its list.
        key={`${anchor?.label} ${filter.startDate} ${filter.endDate}`}
        sections={nearby.sections}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          isLoading ? (
            <SkeletonRows layout="match" rowCount={4} />
          ) : (
            <View onLayout={({ nativeEvent }) => setEmptyStateHeight(nativeEvent.layout.height)}>
              <EmptyMatchList />
            </View>
          )
        }
      />
    </BottomSheet>
  );
}

interface SheetHeaderProps {
  nearby: NearbyFixtures;
  isExpanded: boolean;
  onToggle: () => void;
}

function SheetHeader({ nearby, isExpanded, onToggle }: SheetHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { view, isFetching, isOffline } = useSelection();
  const title = view ? t('common.matchCount', { count: nearby.matchCount }) : t('map.title');
  const stadiumsText =
    nearby.pins.length > 0 && t('map.stadiumCount', { count: nearby.pins.length });
  const sampleText = nearby.hasSamples && t('map.sampleFixtures');
  useAnnouncement(view && title);

  return (
    <Touchable
      accessibilityLabel={[title, stadiumsText, sampleText].filter(Boolean).join(', ')}
      accessibilityHint={t(isExpanded ? 'map.collapseList' : 'map.expandList')}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.header}
    >
      <View style={styles.titleLine}>
        <AppText variant="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {sampleText && <Badge label={sampleText} tone="warning" />}
        {view && isFetching && !isOffline && (
          <ActivityIndicator color={colors.textSecondary} aria-hidden />
        )}
      </View>
      {stadiumsText && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {stadiumsText}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
