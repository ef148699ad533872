import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { playSelectionHaptic } from '../../services/haptics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  accessibilityLabel: string;
  label?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** A capsule that inverts when selected. */
export function Chip({ accessibilityLabel, label, icon, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.capsule, isSelected && styles.selectedCapsule]}>
        {label && (
          <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        )}
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center' },
  capsule: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCapsule: { backgroundColor: colors.text, borderColor: colors.text },
}));
