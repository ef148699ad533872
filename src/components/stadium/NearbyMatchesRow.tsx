import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import type { Stadium } from '../../domain/model';
import { useShowOnMap } from '../../hooks/useTabNavigation';
import { ListRow } from '../ui/ListRow';

/** Makes the stadium the Map's anchor. */
export function NearbyMatchesRow({ stadium }: { stadium: Stadium }) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatter();
  const showOnMap = useShowOnMap();
  const { name, city, countryCode, lat, lon } = stadium;
  const description = `${city}, ${getCountryName(countryCode)}`;
  return (
    <ListRow
      icon="map"
      title={t('stadium.showNearby')}
      onPress={() => showOnMap({ label: name, description, lat, lon })}
    />
  );
}
