import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { TextButton } from './Button';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 80;
const VISIBLE_MS = 3500;
const VISIBLE_WITH_ACTION_MS = 8000;

interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export function showToast(text: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type: 'message',
    text1: text,
    props: { action },
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}

function ToastMessage({ text1, props, hide }: ToastConfigParams<{ action?: ToastAction }>) {
  const styles = useStyles();
  const { action } = props;
  return (
    <View style={styles.toast}>
      <AppText variant="captionStrong" color="background" numberOfLines={4} style={styles.text}>
        {text1}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="inversePrimary"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  message: (params: ToastConfigParams<{ action?: ToastAction }>) =>
    params.isVisible ? <ToastMessage {...params} /> : null,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  text: { flex: 1, marginVertical: 14 },
}));
