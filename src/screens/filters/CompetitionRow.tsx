import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useFormatter } from '../../context/FormatterContext';
import type { Competition } from '../../domain/model';
import { joinDetails } from '../../i18n/formatter';

interface CompetitionRowProps {
  competition: Competition;
  isSelected: boolean;
  showsCountry: boolean;
  onToggle: () => void;
}

export function CompetitionRow({
  competition,
  isSelected,
  showsCountry,
  onToggle,
}: CompetitionRowProps) {
  const { t } = useTranslation();
  const { getAssociationName } = useFormatter();
  const { name, tier, upcomingMatchCount } = competition;
  const level = tier === null ? t('filters.cup') : t('filters.tier', { tier });
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={name}
      subtitle={joinDetails(
        showsCountry ? getAssociationName(competition) : level,
        t('filters.matchesAhead', { count: upcomingMatchCount }),
      )}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      }
      onPress={onToggle}
    />
  );
}
