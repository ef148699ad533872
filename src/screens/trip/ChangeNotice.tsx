import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useFormatter } from '../../context/FormatterContext';
import type { TripEntry } from '../../domain/trip';
import { listTripChanges, type TripChange } from '../../domain/tripChanges';
import { useTripActions } from '../../hooks/useTrip';

export function ChangeNotice({ entry }: { entry: TripEntry }) {
  const { t } = useTranslation();
  const { formatKickoff, formatTeams } = useFormatter();
  const { dismissChanges } = useTripActions();
  const changes = listTripChanges(entry);
  const { acknowledged } = entry;
  const teams = formatTeams(entry);

  function describeChange(change: TripChange): string {
    switch (change) {
      case 'venueChanged':
        return `${acknowledged.stadium.name} → ${entry.stadium.name}, ${entry.stadium.city}`;
      case 'moved':
      case 'timeWithdrawn':
        return `${formatKickoff(acknowledged.match)} → ${formatKickoff(entry.match)}`;
      case 'timeConfirmed':
      case 'timeProposed':
      case 'reinstated':
        return formatKickoff(entry.match);
      case 'postponed':
      case 'cancelled':
      case 'unlisted':
        return t('trip.changeAdvice');
    }
  }

  return (
    <Notice
      icon="swap-horizontal"
      tone="warning"
      title={changes[0] && t(`trip.change.${changes[0]}`, { teams })}
      details={changes.map(describeChange)}
      action={
        <TextButton
          label={t('trip.dismiss')}
          accessibilityLabel={t('trip.dismissChange', { teams })}
          color="warning"
          onPress={() => dismissChanges(entry)}
        />
      }
    />
  );
}
