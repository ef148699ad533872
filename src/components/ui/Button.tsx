import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, type ThemeColors } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const isPrimary = variant === 'primary' && !disabled;
  const secondaryColor = disabled ? 'textSecondary' : 'text';
  const color = isPrimary ? 'onPrimary' : secondaryColor;
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isPrimary && styles.primary, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={useStyles().row}>{children}</View>;
}

interface TextButtonProps {
  label: string;
  /** For a label that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  onPress: () => void;
  color?: keyof ThemeColors;
  trailingIcon?: IconName;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  color = 'primary',
  trailingIcon,
}: TextButtonProps) {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.textButton}>
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.muted,
  },
  primary: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
}));
