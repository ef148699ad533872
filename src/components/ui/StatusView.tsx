import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { Icon, type IconName } from './Icon';

const MIN_HEIGHT_FOR_COMPACT_ICON = 700;

interface StatusViewProps {
  icon?: IconName;
  title?: string;
  message: string;
  /** A second line under `message`. */
  hint?: string;
  /** For the little room inside a sheet or below other content. */
  isCompact?: boolean;
}

/** An empty or error state. Its children are its buttons. */
export function StatusView({
  icon,
  title,
  message,
  hint,
  isCompact,
  children,
}: PropsWithChildren<StatusViewProps>) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForIcon = !isCompact || height / fontScale >= MIN_HEIGHT_FOR_COMPACT_ICON;
  return (
    <View style={isCompact ? styles.compactContainer : styles.container}>
      {icon && hasRoomForIcon && (
        <View style={[styles.iconCircle, isCompact && styles.compactIconCircle]}>
          <Icon name={icon} size={isCompact ? 22 : 30} />
        </View>
      )}
      {title && (
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
      )}
      <AppText color={title ? 'textSecondary' : 'text'} isCentered style={styles.message}>
        {message}
      </AppText>
      {hint && (
        <AppText variant="caption" color="textSecondary" isCentered style={styles.message}>
          {hint}
        </AppText>
      )}
      {children && (
        <View style={styles.actions}>
          <ButtonRow>{children}</ButtonRow>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compactContainer: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  iconCircle: {
    width: 68,
    height: 68,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.muted,
  },
  compactIconCircle: { width: 44, height: 44, marginBottom: 0 },
  message: { maxWidth: 300 },
  actions: { marginTop: spacing.sm, width: 300, maxWidth: '100%' },
}));
