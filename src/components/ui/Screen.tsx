import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Keeps its content below the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  return <View style={[useStyles().screen, { paddingTop: top }]}>{children}</View>;
}

export function BackButton({ variant = 'card' }: { variant?: 'card' | 'artwork' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      variant={variant}
      accessibilityLabel={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, hasBackButton, actions }: ScreenHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {hasBackButton && <BackButton />}
      <View style={styles.titles}>
        {title && (
          <AppText
            variant={hasBackButton ? 'title' : 'display'}
            role="heading"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

/** The padding of scrolling content. `isAboveBar` when a tab bar or footer clears the home bar. */
export function useContentStyle({ isAboveBar = false } = {}) {
  const { bottom } = useSafeAreaInsets();
  return [layoutStyles.content, { paddingBottom: spacing.xl + (isAboveBar ? 0 : bottom) }];
}

interface ScrollContentProps {
  isAboveBar?: boolean;
  /** Lets a keyboard scroll content that has no control of its own. */
  isFocusable?: boolean;
}

export function ScrollContent({
  isAboveBar,
  isFocusable,
  children,
}: PropsWithChildren<ScrollContentProps>) {
  return (
    <ScrollView
      contentContainerStyle={[useContentStyle({ isAboveBar }), layoutStyles.spaced]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={isFocusable ? 0 : undefined}
    >
      {children}
    </ScrollView>
  );
}

/** Buttons pinned to the bottom of a screen. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, spacing.md);
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
}

const layoutStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  spaced: { gap: spacing.md },
});

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: TOUCH_TARGET_SIZE + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
