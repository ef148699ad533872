import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { RowGroup } from './Card';

const LINE_WIDTHS = { row: ['55%', '35%'], match: ['50%', '40%', '70%'] } as const;

interface SkeletonRowsProps {
  layout: keyof typeof LINE_WIDTHS;
  rowCount: number;
  hasLabel?: boolean;
}

export function SkeletonRows({ layout, rowCount, hasLabel = true }: SkeletonRowsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {hasLabel && <View style={[styles.line, styles.label]} />}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              {LINE_WIDTHS[layout].map((width) => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: 14 },
  tile: { width: 36, height: 36, borderRadius: 10, backgroundColor: colors.muted },
  lines: { flex: 1, gap: 10 },
  line: { height: 12, borderRadius: radii.badge, backgroundColor: colors.muted },
  label: { width: 140, marginVertical: 10 },
}));
