import { calculateContrast } from '../domain/color';
import { themes } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Each text colour with the backgrounds that components draw it on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'card',
    'muted',
    'segmentTrack',
    'selectedSegment',
    'primarySurface',
    'warningSurface',
    'mapFailure',
  ],
  textSecondary: ['background', 'card', 'muted', 'segmentTrack', 'warningSurface'],
  primary: ['background', 'card', 'primarySurface'],
  onPrimary: ['primary'],
  warning: ['background', 'warningSurface', 'warningBadge'],
  error: ['background', 'card', 'errorSurface'],
  background: ['text'],
  inversePrimary: ['text'],
};

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const { colors } = themes[scheme];

  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    'has a contrast of 4.5 for %s',
    (textColor, backgrounds) => {
      const unreadableBackgrounds = backgrounds.filter(
        (background) =>
          calculateContrast(colors[textColor], colors[background]) < MIN_TEXT_CONTRAST,
      );

      expect(unreadableBackgrounds).toEqual([]);
    },
  );
});
