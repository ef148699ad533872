import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, type ThemeColors } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof ThemeColors;
  isCentered?: boolean;
  /** Equal-width figures, for times and counts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
