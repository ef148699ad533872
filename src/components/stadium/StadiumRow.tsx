import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Stadium } from '../../domain/model';
import { joinDetails } from '../../i18n/formatter';
import type { RootNavigation } from '../../navigation/routes';
import { ListRow } from '../ui/ListRow';

interface StadiumRowProps {
  stadium: Stadium;
  distanceText?: string;
  highlightedText?: string;
  onOpen?: () => void;
}

export function StadiumRow({ stadium, distanceText, highlightedText, onOpen }: StadiumRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { id, name, city, capacity } = stadium;
  return (
    <ListRow
      icon="football"
      title={name}
      subtitle={joinDetails(
        city,
        distanceText,
        capacity !== null && t('common.capacity', { capacity }).replace(/ /g, '\u00a0'),
      )}
      highlightedText={highlightedText}
      onPress={() => {
        onOpen?.();
        navigation.push('Stadium', { stadiumId: id });
      }}
    />
  );
}
