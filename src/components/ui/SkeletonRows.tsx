import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { RowGroup } from './Card';

const ROWS = { match: MatchRowSkeleton, icon: IconRowSkeleton, text: TextRowSkeleton };

interface SkeletonRowsProps {
  layout: keyof typeof ROWS;
  rowCount: number;
  hasLabel?: boolean;
}

export function SkeletonRows({ layout, rowCount, hasLabel = true }: SkeletonRowsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const Row = ROWS[layout];
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {hasLabel && <SkeletonBlock width={140} style={styles.label} />}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex} />
        ))}
      </RowGroup>
    </View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  /** The default is that of a line of text. */
  height?: number;
  style?: ViewStyle;
}

export function SkeletonBlock({ width, height = 12, style }: SkeletonBlockProps) {
  return <View style={[useStyles().block, { width, height }, style]} />;
}

function MatchRowSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock width={46} />
      <View style={styles.lines}>
        {(['45%', '35%'] as const).map((width) => (
          <View key={width} style={styles.teamLine}>
            <SkeletonBlock width={16} height={16} />
            <SkeletonBlock width={width} />
          </View>
        ))}
        <SkeletonBlock width="75%" height={9} />
      </View>
    </View>
  );
}

function IconRowSkeleton() {
  return (
    <TextRowSkeleton>
      <SkeletonBlock width={36} height={36} />
    </TextRowSkeleton>
  );
}

function TextRowSkeleton({ children: leading }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.lines}>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="35%" height={9} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  lines: { flex: 1, gap: 10 },
  teamLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  block: { borderRadius: radii.badge, backgroundColor: colors.muted },
  label: { marginVertical: spacing.sm },
}));
