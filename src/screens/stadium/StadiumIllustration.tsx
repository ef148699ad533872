import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { artworkColors } from '../../config/theme';
import { ensureContrast, mixColors } from '../../domain/color';

const { dark, light, pitch, pitchShadow } = artworkColors;

const SEAT_ROW_OFFSETS = [0, 9, 18, 27];
const MOWING_STRIPE_INDEXES = [0, 2, 4, 6, 8];
const FLOODLIGHTS = [
  { x: 104, beamPath: 'M94 78h20l150 150H60Z' },
  { x: 286, beamPath: 'M276 78h20l34 150H126Z' },
];

function getStripePath(index: number): string {
  const [farX, nearX] = [70 + index * 25, -40 + index * 47];
  return `M${farX} 170h25L${nearX + 47} 250H${nearX}Z`;
}

/** A floodlit ground at night, with the sky and seats in `tintColor`. */
export const StadiumIllustration = memo(function StadiumIllustration({
  tintColor,
}: {
  tintColor: string;
}) {
  const id = useId();
  const skyColor = ensureContrast(mixColors(tintColor, dark, 0.3), dark, light);
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 250"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={dark} />
          <Stop offset="0.55" stopColor={skyColor} />
        </LinearGradient>
        <LinearGradient id={`${id}beam`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={light} stopOpacity={0.36} />
          <Stop offset="1" stopColor={light} stopOpacity={0} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset="0" stopColor={light} stopOpacity={0.7} />
          <Stop offset="0.4" stopColor={light} stopOpacity={0.18} />
          <Stop offset="1" stopColor={light} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={390} height={250} fill={`url(#${id}sky)`} />
      <Path d="M0 134Q195 104 390 134V250H0Z" fill={mixColors(tintColor, dark, 0.88)} />
      <G
        fill="none"
        stroke={mixColors(tintColor, light, 0.2)}
        strokeOpacity={0.6}
        strokeWidth={5.5}
      >
        {SEAT_ROW_OFFSETS.map((offset) => (
          <Path key={offset} d={`M0 ${144 + offset}q195 -30 390 0`} strokeDasharray="3 2" />
        ))}
      </G>
      <Path d="M70 170H320L430 250H-40Z" fill={pitchShadow} />
      {MOWING_STRIPE_INDEXES.map((index) => (
        <Path key={index} d={getStripePath(index)} fill={pitch} />
      ))}
      <G fill="none" stroke={light} strokeOpacity={0.65} strokeWidth={1.2}>
        <Path d="M80 175H310L398 244H-8ZM195 175V244M62 189H104L80 222H20M328 189H286L310 222H370" />
        <Ellipse cx={195} cy={204} rx={36} ry={12} />
      </G>
      {FLOODLIGHTS.map(({ x, beamPath }) => (
        <G key={x}>
          <Rect x={x - 1.5} y={76} width={3} height={50} fill={dark} />
          <Path d={beamPath} fill={`url(#${id}beam)`} />
          <Circle cx={x} cy={72} r={46} fill={`url(#${id}glow)`} />
          <Rect x={x - 13} y={65} width={26} height={14} rx={3} fill={light} />
        </G>
      ))}
    </Svg>
  );
});
