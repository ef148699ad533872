import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { artworkColors, radii } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { Icon, type IconColor, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_COLORS = { plain: 'textSecondary', card: 'text', artwork: 'onArtwork' } as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof DEFAULT_COLORS;
  color?: IconColor;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = DEFAULT_COLORS[variant],
  isBusy = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon name={icon} size={21} color={touchableProps.disabled ? 'textDisabled' : color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  plain: {},
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  artwork: { backgroundColor: artworkColors.controlBackground },
}));
