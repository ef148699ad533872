import { View } from 'react-native';
import { radii } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';

export type BadgeTone = 'primary' | 'warning' | 'error' | 'text';

export interface BadgeProps {
  label: string;
  tone: BadgeTone;
}

export function Badge({ label, tone }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radii.badge },
  primary: { backgroundColor: colors.primarySurface },
  warning: { backgroundColor: colors.warningBadge },
  error: { backgroundColor: colors.errorSurface },
  text: { backgroundColor: colors.muted },
}));
