import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card, RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useHasLargeText } from '../../components/ui/useHasLargeText';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { calculateDistanceKm } from '../../domain/distance';
import type { Stadium } from '../../domain/model';

const UNKNOWN_VALUE = '–';

interface StadiumFactsProps {
  stadium: Stadium;
  /** Null while the season is unpublished, or only part of it is known. */
  matchCount: number | null;
}

export function StadiumFacts({ stadium, matchCount }: StadiumFactsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { formatNumber, formatDistance } = useFormatter();
  const { origin } = useSelection();
  const formatCount = (count: number | null) =>
    count === null ? UNKNOWN_VALUE : formatNumber(count);
  const distanceKm = origin ? calculateDistanceKm(origin, stadium) : 0;

  const facts = [
    { label: t('stadium.capacity'), value: formatCount(stadium.capacity) },
    origin &&
      distanceKm > 0 && {
        label:
          origin.type === 'device'
            ? t('stadium.fromYou')
            : t('stadium.fromPlace', { place: origin.label }),
        value: formatDistance(distanceKm),
      },
    { label: t('stadium.matchesLeft'), value: formatCount(matchCount) },
  ].filter((fact) => !!fact);

  if (hasLargeText) {
    return (
      <RowGroup>
        {facts.map(({ label, value }) => (
          <ListRow key={label} title={label} value={value} />
        ))}
      </RowGroup>
    );
  }
  return (
    <Card style={styles.card}>
      {facts.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.fact, index > 0 && styles.dividedFact]}>
          <AppText variant="heading" isCentered>
            {value}
          </AppText>
          <AppText variant="footnote" color="textSecondary" isCentered numberOfLines={2}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  fact: { flex: 1, paddingHorizontal: spacing.xs },
  dividedFact: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
