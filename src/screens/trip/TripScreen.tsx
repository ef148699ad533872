import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BestWeekendsSheet } from '../../components/dates/BestWeekendsSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { OfflineNotice } from '../../components/ui/Notice';
import { Screen, ScreenHeader, ScrollContent } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { StatusView } from '../../components/ui/StatusView';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import { createCustomDates } from '../../domain/filter';
import { useSystemActions } from '../../hooks/useSystemActions';
import { useOpenTab } from '../../hooks/useTabNavigation';
import { useTrip } from '../../hooks/useTrip';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { joinDetails } from '../../i18n/formatter';
import { ChangeNotice } from './ChangeNotice';
import { PastMatches } from './PastMatches';
import { TripStopCard } from './TripStopCard';

export function TripScreen() {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const { filter, updateFilter } = useSelection();
  const { days, upcomingEntries, pastEntries, changedEntries } = useTrip();
  const { isOffline } = useTripRefresh();
  const { shareTrip } = useSystemActions();
  const openTab = useOpenTab();
  const [showsWeekends, setShowsWeekends] = useState(false);
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  const hasMatches = upcomingEntries.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title={t('trip.title')}
        subtitle={
          firstDay &&
          lastDay &&
          joinDetails(
            t('common.matchCount', { count: upcomingEntries.length }),
            formatDateRange({ startDate: firstDay.date, endDate: lastDay.date }),
          )
        }
        actions={
          hasMatches && (
            <>
              <IconButton
                icon="calendar-outline"
                variant="card"
                accessibilityLabel={t('dates.bestWeekends')}
                onPress={() => setShowsWeekends(true)}
              />
              <IconButton
                icon="share-outline"
                variant="card"
                accessibilityLabel={t('trip.share')}
                onPress={() => shareTrip(upcomingEntries)}
              />
            </>
          )
        }
      />
      <ScrollContent isAboveBar>
        {changedEntries.map((entry) => (
          <ChangeNotice key={entry.match.id} entry={entry} />
        ))}
        {isOffline && hasMatches && <OfflineNotice message={t('trip.offline')} />}
        {days.map(({ date, stops }) => (
          <Section key={date} title={formatDate(date, 'fullDate')}>
            {stops.map((stop, index) => (
              <TripStopCard key={stop.entry.match.id} stop={stop} isFirstOfDay={index === 0} />
            ))}
          </Section>
        ))}
        {!hasMatches && (
          <StatusView
            icon="ticket-outline"
            title={t('trip.emptyTitle')}
            message={t('trip.emptyMessage')}
          >
            <Button label={t('trip.findMatches')} onPress={() => openTab('Map')} />
            <Button
              label={t('dates.bestWeekends')}
              variant="secondary"
              onPress={() => setShowsWeekends(true)}
            />
          </StatusView>
        )}
        {pastEntries.length > 0 && <PastMatches entries={pastEntries} />}
      </ScrollContent>
      {showsWeekends && (
        <BestWeekendsSheet
          filter={filter}
          onSelect={(range) => {
            updateFilter(createCustomDates(range));
            setShowsWeekends(false);
            openTab('Map');
          }}
          onRadiusChange={(radiusKm) => updateFilter({ radiusKm })}
          onClose={() => setShowsWeekends(false)}
        />
      )}
    </Screen>
  );
}
