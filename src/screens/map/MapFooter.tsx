import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';

const FOOTER_HEIGHT = TOUCH_TARGET_SIZE + spacing.md;

export function MapAttribution() {
  return (
    <AppText
      variant="footnote"
      color="textSecondary"
      allowFontScaling={false}
      style={useStyles().attribution}
    >
      © OpenStreetMap contributors
    </AppText>
  );
}

interface MapFooterProps {
  sheetTop: SharedValue<number>;
  /** The footer stops at this position, and a sheet that rises further covers it. */
  minTop: number;
  isLocating: boolean;
  onLocate: () => void;
}

/** Follows `sheetTop`. */
export function MapFooter({ sheetTop, minTop, isLocating, onLocate }: MapFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get() - FOOTER_HEIGHT, minTop) }],
  }));
  return (
    <Animated.View pointerEvents="box-none" style={[styles.footer, positionStyle]}>
      <MapAttribution />
      <IconButton
        icon="navigate"
        variant="card"
        color="primary"
        accessibilityLabel={t('firstLaunch.useLocation')}
        isBusy={isLocating}
        onPress={onLocate}
        style={styles.locateButton}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    position: 'absolute',
    top: 0,
    left: spacing.sm,
    right: spacing.lg,
    height: FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  attribution: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    fontSize: 10,
    backgroundColor: `${colors.background}b3`,
  },
  locateButton: { marginBottom: spacing.md, boxShadow: `0 2px 10px ${colors.shadow}` },
}));
