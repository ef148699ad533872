import { findQueryRange } from '../../domain/textMatch';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  /** Matched without regard to case and accents. */
  highlightedText?: string;
}

export function HighlightedText({ text, highlightedText, ...textProps }: HighlightedTextProps) {
  const range = highlightedText ? findQueryRange(text, highlightedText) : null;
  return (
    <AppText variant="bodyStrong" {...textProps}>
      {range ? text.slice(0, range.startIndex) : text}
      {range && (
        <AppText variant="bodyStrong" color="primary">
          {text.slice(range.startIndex, range.endIndex)}
        </AppText>
      )}
      {range && text.slice(range.endIndex)}
    </AppText>
  );
}
