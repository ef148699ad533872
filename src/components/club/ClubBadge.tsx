import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { artworkColors, fontFamilies } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { calculateContrast, mixColors } from '../../domain/color';
import type { Club } from '../../domain/model';
import { AppText } from '../ui/AppText';

const SHIELD_PATH = 'M12 1 22.5 4v9c0 6.2-4.3 10.4-10.5 13C5.8 23.4 1.5 19.2 1.5 13V4Z';
const RIGHT_HALF_PATH = 'M12 1 22.5 4v9c0 6.2-4.3 10.4-10.5 13Z';
const ASPECT_RATIO = 27 / 24;
/** A narrower badge has room for one letter only. */
const MIN_ABBREVIATION_WIDTH = 28;

export function getClubColor(club: Club | undefined): string {
  return club?.primaryColor ?? artworkColors.defaultClub;
}

/** A shield in the club's colour. The app shows no crests, because it is not affiliated. */
export function ClubBadge({ club, width }: { club: Club; width: number }) {
  const { colors } = useTheme();
  const color = getClubColor(club);
  const { light, dark } = artworkColors;
  const hasLightText = calculateContrast(color, light) >= calculateContrast(color, dark);
  const isLarge = width >= MIN_ABBREVIATION_WIDTH;
  const initial = /\p{L}/u.exec(club.shortName.replace(/^(\d+\. )?[A-Z]{2,3} /, ''))?.[0] ?? '';
  const fontSize = isLarge ? (width * 0.86) / Math.max(3, club.abbreviation.length) : width * 0.5;
  const height = width * ASPECT_RATIO;

  return (
    <View aria-hidden style={[styles.badge, { width, height }]}>
      <Svg width={width} height={height} viewBox="0 0 24 27" style={StyleSheet.absoluteFill}>
        <Path d={SHIELD_PATH} fill={color} />
        <Path d={RIGHT_HALF_PATH} fill={mixColors(color, hasLightText ? dark : light, 0.14)} />
        <Path
          d={SHIELD_PATH}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.25}
          strokeWidth={isLarge ? 0.5 : 0.9}
        />
      </Svg>
      <AppText
        allowFontScaling={false}
        style={[
          styles.text,
          { fontSize, lineHeight: height * 0.9, color: hasLightText ? light : dark },
        ]}
      >
        {isLarge ? club.abbreviation : initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
  text: { fontFamily: fontFamilies.bold },
});
