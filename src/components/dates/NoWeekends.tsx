import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import type { Selection } from '../../domain/snapshot';
import { useAlternatives } from '../../hooks/useAlternatives';
import { Button } from '../ui/Button';
import { StatusView } from '../ui/StatusView';

interface NoWeekendsProps {
  selection: Selection;
  onRadiusChange: (radiusKm: number) => void;
}

export function NoWeekends({ selection, onRadiusChange }: NoWeekendsProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const radiusKm = useAlternatives(selection)?.radiusKm;
  return (
    <StatusView icon="calendar-clear-outline" message={t('dates.bestWeekendsEmpty')} isCompact>
      {radiusKm ? (
        <Button
          label={t('map.widenDistance', { distance: formatDistance(radiusKm) })}
          onPress={() => onRadiusChange(radiusKm)}
        />
      ) : null}
    </StatusView>
  );
}
