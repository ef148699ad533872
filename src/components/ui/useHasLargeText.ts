import { useWindowDimensions } from 'react-native';

/** The largest `fontScale` at which columns of text fit side by side. */
const MAX_COLUMN_FONT_SCALE = 1.3;

/** Whether columns of text must be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
}
