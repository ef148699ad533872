import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text` whenever it changes on the focused screen. */
export function useAnnouncement(text: string | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && text) AccessibilityInfo.announceForAccessibility(text);
  }, [isFocused, text]);
}
