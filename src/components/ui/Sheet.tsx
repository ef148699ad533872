import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetGrabber() {
  return <View style={useStyles().grabber} />;
}

/** Screen readers skip it: every overlay has a close button and the escape gesture. */
export function Scrim({ onPress }: { onPress?: () => void }) {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.scrim} />
    </Animated.View>
  );
}

/** The library's default English label and slider role would hide the content from screen readers. */
export const SHEET_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
} as const;

interface SheetProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  onClose: () => void;
}

/** A modal bottom sheet as tall as its content, open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  headerAction,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, spacing.lg);
  return (
    <Overlay accessibilityLabel={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        {...SHEET_ACCESSIBILITY_PROPS}
        enablePanDownToClose
        topInset={top + spacing.sm}
        onClose={onClose}
        backgroundComponent={SheetBackground}
        handleComponent={SheetGrabber}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom }]}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
                  {title}
                </AppText>
                {subtitle && (
                  <AppText variant="caption" color="textSecondary">
                    {subtitle}
                  </AppText>
                )}
              </View>
              {headerAction}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}, 0 -4px 16px ${colors.shadow}`,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.textDisabled,
  },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
}));
