import { Portal, PortalProvider } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../../context/createRequiredContext';

type UpdateOverlayCount = (getNextCount: (count: number) => number) => void;

const [OverlayContext, useUpdateOverlayCount] =
  createRequiredContext<UpdateOverlayCount>('OverlayContext');

/** While an overlay is open, `children` receive neither screen-reader nor keyboard focus. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayCount, updateOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;
  return (
    <OverlayContext value={updateOverlayCount}>
      <PortalProvider>
        <View
          style={styles.content}
          collapsable={false}
          aria-hidden={isCovered}
          {...{ inert: isCovered }}
        >
          {children}
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}

interface OverlayProps {
  accessibilityLabel: string;
  onClose: () => void;
}

/** A layer above every screen, open while it is mounted. Android's Back closes it first. */
export function Overlay({
  accessibilityLabel,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>) {
  const updateOverlayCount = useUpdateOverlayCount();
  const navigation = useNavigation();

  useEffect(() => {
    Keyboard.dismiss();
    updateOverlayCount((count) => count + 1);
    return () => updateOverlayCount((count) => count - 1);
  }, [updateOverlayCount]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // A link can open another screen at any time.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        collapsable={false}
        aria-label={accessibilityLabel}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
