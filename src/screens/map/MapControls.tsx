import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SaveStar } from '../../components/place/SaveStar';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Touchable } from '../../components/ui/Touchable';
import { radii, spacing } from '../../config/theme';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenTab } from '../../hooks/useTabNavigation';
import type { RootNavigation } from '../../navigation/routes';
import { FilterChips } from './FilterChips';

export const TOP_BAR_HEIGHT = 52;

/** Everything that floats over the top of the map. */
export function MapControls({ onHeightChange }: { onHeightChange: (height: number) => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { view, isOffline } = useSelection();
  return (
    <View
      style={[styles.controls, { paddingTop: top + spacing.sm }]}
      // A screen that is not on display can report a height of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange(layout.height)}
    >
      <LinearGradient
        colors={[colors.background, `${colors.background}d9`, `${colors.background}00`]}
        style={styles.fade}
      />
      <TopBar />
      <FilterChips />
      {isOffline && view && <OfflineBanner loadedAt={view.snapshot.loadedAt} />}
    </View>
  );
}

function TopBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const openTab = useOpenTab();
  const { formatDateRange, formatDistance, getAnchorLabel } = useFormatter();
  const { anchor, filter } = useSelection();
  const place = anchor ? getAnchorLabel(anchor) : t('map.choosePlace');
  const summary = t('map.summary', {
    dates: formatDateRange(filter),
    distance: formatDistance(filter.radiusKm),
  });

  return (
    <View style={styles.topBar}>
      <View style={[styles.floating, styles.anchorBar]}>
        <Touchable
          accessibilityLabel={t('map.changePlace', { place, summary })}
          onPress={() => openTab('Search')}
          style={styles.anchorButton}
        >
          <Icon name="search" />
          <View style={styles.anchorTexts}>
            <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {place}
            </AppText>
            <AppText
              variant="footnote"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {summary}
            </AppText>
          </View>
        </Touchable>
        {anchor?.type === 'place' && <SaveStar place={anchor} />}
      </View>
      <IconButton
        icon="options-outline"
        color="text"
        accessibilityLabel={t('filters.title')}
        onPress={() => navigation.navigate('Filters')}
        style={[styles.floating, styles.filterButton]}
      />
    </View>
  );
}

function OfflineBanner({ loadedAt }: { loadedAt: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormatter();
  const relativeTime = useDeviceState((device) => formatRelativeTime(loadedAt, device.nowMs));
  const text = t('map.offlineBanner', { relativeTime });
  useAnnouncement(text);
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="background" />
      <AppText
        variant="caption"
        color="background"
        maxFontSizeMultiplier={1.3}
        style={styles.bannerText}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: spacing.xs, pointerEvents: 'box-none' },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  topBar: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  floating: {
    minHeight: TOP_BAR_HEIGHT,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  anchorBar: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  anchorButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 14 },
  anchorTexts: { flex: 1, paddingVertical: spacing.xs },
  filterButton: { width: TOP_BAR_HEIGHT },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  bannerText: { flex: 1 },
}));
