import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { Scrim } from './Sheet';

interface DialogProps {
  title: string;
  onClose: () => void;
}

/** A centred card that stays above the keyboard. A tap outside keeps it, and any typed text. */
export function Dialog({ title, onClose, children }: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  return (
    <Overlay accessibilityLabel={title} onClose={onClose}>
      <Scrim />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScrollView
          style={styles.card}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  card: {
    flexGrow: 0,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: 20 },
}));
