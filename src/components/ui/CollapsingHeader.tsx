import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { BackButton } from './Screen';

export const HEADER_BAR_HEIGHT = TOUCH_TARGET_SIZE + 2 * spacing.sm;

/** Spread `scrollProps` on the scroll view under a `CollapsingHeader`. */
export function useHeaderCollapse(collapseOffset: number) {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset);
  return { isCollapsed, scrollProps: { onScroll, scrollEventThrottle: 32 } };
}

interface CollapsingHeaderProps {
  title: string;
  isCollapsed: boolean;
  action?: ReactNode;
}

/** Buttons over a screen's artwork. A compact bar fades in behind them on scroll. */
export function CollapsingHeader({ title, isCollapsed, action }: CollapsingHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const barStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: 150 }),
  }));

  return (
    <View style={[styles.header, { paddingTop: top, height: top + HEADER_BAR_HEIGHT }]}>
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <Animated.View aria-hidden style={[styles.bar, { paddingTop: top }, barStyle]}>
        <AppText variant="bodyStrong" isCentered numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
      </Animated.View>
      <BackButton variant={isCollapsed ? 'card' : 'artwork'} />
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: TOUCH_TARGET_SIZE + spacing.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
