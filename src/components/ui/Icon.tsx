import Ionicons from '@expo/vector-icons/Ionicons';
import { artworkColors, type ThemeColors } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;
export type IconColor = keyof ThemeColors | 'onArtwork';

interface IconProps {
  name: IconName;
  size?: number;
  color?: IconColor;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  const { colors } = useTheme();
  const iconColor = color === 'onArtwork' ? artworkColors.light : colors[color];
  return <Ionicons name={name} size={size} color={iconColor} aria-hidden />;
}
