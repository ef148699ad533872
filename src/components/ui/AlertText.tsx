import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

/** A validation message. It is announced explicitly, because the alert role is silent on a phone. */
export function AlertText({ text, ...textProps }: AppTextProps & { text: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <AppText variant="caption" role="alert" {...textProps}>
      {text}
    </AppText>
  );
}
