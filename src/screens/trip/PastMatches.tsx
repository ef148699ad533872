import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import type { TripEntry } from '../../domain/trip';
import { TripMatchRow } from './TripMatchRow';

export function PastMatches({ entries }: { entries: TripEntry[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowGroup>
      <ListRow
        title={t('trip.pastMatches')}
        value={String(entries.length)}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        entries.map((entry) => <TripMatchRow key={entry.match.id} entry={entry} heading="none" />)}
    </RowGroup>
  );
}
