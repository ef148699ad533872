import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
  action?: ReactNode;
}

/** Opaque, so that it can be a list's sticky header. */
export function SectionLabel({ title, action }: SectionLabelProps) {
  const styles = useStyles();
  return (
    <View style={action ? styles.labelWithAction : styles.label}>
      <AppText variant="label" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

export function Section({ children, ...labelProps }: PropsWithChildren<SectionLabelProps>) {
  return (
    <View>
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { paddingVertical: spacing.sm, backgroundColor: colors.background },
  labelWithAction: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
}));
