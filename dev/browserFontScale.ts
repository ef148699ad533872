import { Dimensions } from 'react-native';

/** A localStorage key, set by the end-to-end tests that scale the page's text. */
const FONT_SCALE_KEY = 'preview.fontScale';

/** react-native-web always reports a `fontScale` of 1, which hides the large-text layouts. */
export function reportStoredFontScale(): void {
  function applyFontScale(): void {
    Dimensions.get('window').fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  }
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
