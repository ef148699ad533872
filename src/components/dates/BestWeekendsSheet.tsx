import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../../config/theme';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { DateRange } from '../../domain/dateRange';
import type { FilterState } from '../../domain/filter';
import { rankWeekends } from '../../domain/fixtureCounts';
import { useMatchDays } from '../../hooks/useSeason';
import { useOpenTab } from '../../hooks/useTabNavigation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusView } from '../ui/StatusView';
import { LoadErrorView } from '../LoadErrorView';
import { NoWeekends } from './NoWeekends';

export interface DateSheetProps {
  filter: FilterState;
  onSelect: (range: DateRange) => void;
  onRadiusChange: (radiusKm: number) => void;
  onClose: () => void;
}

export function BestWeekendsSheet(props: DateSheetProps) {
  const { filter, onClose } = props;
  const { t } = useTranslation();
  const { formatDistance, getAnchorLabel } = useFormatter();
  const { anchor } = useSelection();
  const distance = formatDistance(filter.radiusKm);
  return (
    <Sheet
      title={t('dates.bestWeekends')}
      subtitle={
        anchor
          ? t('dates.bestWeekendsNear', { distance, place: getAnchorLabel(anchor) })
          : undefined
      }
      headerAction={
        <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
      }
      onClose={onClose}
    >
      <WeekendRanking {...props} />
    </Sheet>
  );
}

function WeekendRanking({ filter, onSelect, onRadiusChange, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTab = useOpenTab();
  const { formatDateRange } = useFormatter();
  const { anchor } = useSelection();
  const today = useDeviceState((device) => device.today);
  const { days, query } = useMatchDays(anchor, filter);
  const weekends = rankWeekends(days, today);

  if (!anchor) {
    return (
      <StatusView icon="location-outline" message={t('dates.bestWeekendsNoAnchor')} isCompact>
        <Button
          label={t('firstLaunch.searchPlace')}
          icon="search"
          onPress={() => {
            onClose();
            openTab('Search');
          }}
        />
      </StatusView>
    );
  }
  if (query.isLoading) return <SkeletonRows layout="icon" rowCount={6} hasLabel={false} />;
  if (!query.data)
    return <LoadErrorView error={query.error} onRetry={() => void query.refetch()} isCompact />;
  if (weekends.length === 0) {
    return <NoWeekends selection={{ anchor, filter }} onRadiusChange={onRadiusChange} />;
  }

  return (
    <RowGroup>
      {weekends.map((weekend, index) => (
        <ListRow
          key={weekend.endDate}
          testID="weekend-row"
          leading={
            <View style={[styles.rank, index === 0 && styles.firstRank]}>
              <AppText
                variant="captionStrong"
                color={index === 0 ? 'onPrimary' : 'text'}
                allowFontScaling={false}
              >
                {index + 1}
              </AppText>
            </View>
          }
          title={formatDateRange(weekend, { hasWeekdays: true })}
          value={t('common.matchCount', { count: weekend.matchCount })}
          onPress={() => onSelect(weekend)}
        />
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rank: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.muted,
  },
  firstRank: { backgroundColor: colors.primary },
}));
