import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { HighlightedText } from '../../components/ui/HighlightedText';
import { Section } from '../../components/ui/Section';
import { spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import { useTheme } from '../../context/ThemeContext';
import { MAX_RADIUS_KM, MIN_RADIUS_KM, RADIUS_STEP_KM } from '../../domain/filter';
import { playSelectionHaptic } from '../../services/haptics';

const DIAGRAM_RADIUS = 31;

interface DistanceSectionProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function DistanceSection({ radiusKm, onChange }: DistanceSectionProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { anchor } = useSelection();
  const distance = formatDistance(radiusKm);

  function describeRadius(): string {
    if (!anchor) return t('filters.within', { distance });
    if (anchor.type === 'device') return t('filters.withinMe', { distance });
    return t('filters.withinPlace', { distance, place: anchor.label });
  }

  return (
    <Section title={t('filters.distance')}>
      <Card style={styles.card}>
        <RadiusDiagram radiusKm={radiusKm} />
        <View style={styles.controls}>
          <HighlightedText text={describeRadius()} highlightedText={distance} />
          <RadiusSlider radiusKm={radiusKm} onChange={onChange} />
          <View aria-hidden style={styles.bounds}>
            {[MIN_RADIUS_KM, MAX_RADIUS_KM].map((boundKm) => (
              <AppText key={boundKm} variant="footnote" color="textSecondary">
                {formatDistance(boundKm)}
              </AppText>
            ))}
          </View>
        </View>
      </Card>
    </Section>
  );
}

/** The wrapper speaks for the slider, whose own view exposes neither a label nor the distance. */
function RadiusSlider({ radiusKm, onChange }: DistanceSectionProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { formatDistance } = useFormatter();

  function changeRadius(nextRadiusKm: number): void {
    const isInRange = nextRadiusKm >= MIN_RADIUS_KM && nextRadiusKm <= MAX_RADIUS_KM;
    if (!isInRange || nextRadiusKm === radiusKm) return;
    playSelectionHaptic();
    onChange(nextRadiusKm);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('filters.distance')}
      aria-valuemin={MIN_RADIUS_KM}
      aria-valuemax={MAX_RADIUS_KM}
      aria-valuenow={radiusKm}
      aria-valuetext={formatDistance(radiusKm)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        changeRadius(radiusKm + (actionName === 'increment' ? RADIUS_STEP_KM : -RADIUS_STEP_KM))
      }
    >
      <View aria-hidden>
        <Slider
          testID="distance-slider"
          minimumValue={MIN_RADIUS_KM}
          maximumValue={MAX_RADIUS_KM}
          step={RADIUS_STEP_KM}
          value={radiusKm}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.textDisabled}
          thumbTintColor={scheme === 'dark' ? colors.text : colors.primary}
          onValueChange={changeRadius}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

/** The circle's area is proportional to the radius, so that the smallest step stays visible. */
function RadiusDiagram({ radiusKm }: { radiusKm: number }) {
  const { colors } = useTheme();
  const radius = DIAGRAM_RADIUS * Math.sqrt(radiusKm / MAX_RADIUS_KM);
  return (
    <Svg aria-hidden width={64} height={64} viewBox="-32 -32 64 64">
      <Circle r={DIAGRAM_RADIUS} fill="none" stroke={colors.textDisabled} strokeDasharray="2 4" />
      <Circle r={radius} fill={colors.primarySurface} stroke={colors.primary} strokeWidth={1.5} />
      <Circle r={2.5} fill={colors.primary} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  controls: { flex: 1 },
  slider: { height: TOUCH_TARGET_SIZE, marginVertical: -spacing.xs },
  bounds: { flexDirection: 'row', justifyContent: 'space-between' },
});
