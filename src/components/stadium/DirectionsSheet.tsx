import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import { useSelection } from '../../context/SelectionContext';
import type { Stadium } from '../../domain/model';
import { useDriveMinutesFromAnchor } from '../../hooks/useDriveMinutes';
import { useSystemActions } from '../../hooks/useSystemActions';
import type { NavigationAppId } from '../../services/navigationApps';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const NAVIGATION_APPS = {
  apple: { name: 'Apple Maps', icon: 'logo-apple' },
  google: { name: 'Google Maps', icon: 'logo-google' },
  waze: { name: 'Waze', icon: 'car-sport' },
} as const;

interface DirectionsSheetProps {
  stadium: Stadium;
  appIds: NavigationAppId[];
  onClose: () => void;
}

export function DirectionsSheet({ stadium, appIds, onClose }: DirectionsSheetProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { origin } = useSelection();
  const { openDirections, copyCoordinates } = useSystemActions();
  const { data: driveMinutes, isLoading } = useDriveMinutesFromAnchor(
    appIds.length > 0 ? origin : null,
    stadium,
  );

  function describeOrigin(): string {
    if (appIds.length === 0) return stadium.name;
    if (!origin) return t('directions.fromUnknown');
    if (origin.type === 'device') return t('directions.fromYou');
    return t('directions.fromPlace', { place: origin.label });
  }

  function describeDriveTime(): string {
    if (typeof driveMinutes === 'number') {
      return t('directions.about', { duration: formatDuration(driveMinutes) });
    }
    return t(isLoading ? 'directions.estimating' : 'directions.unavailable');
  }

  function openApp(appId: NavigationAppId): void {
    openDirections(appId, stadium, origin);
    onClose();
  }

  return (
    <Sheet title={t('directions.title')} subtitle={describeOrigin()} onClose={onClose}>
      {appIds.length > 0 ? (
        <RowGroup>
          {appIds.map((appId) => (
            <ListRow
              key={appId}
              icon={NAVIGATION_APPS[appId].icon}
              title={NAVIGATION_APPS[appId].name}
              value={describeDriveTime()}
              onPress={() => openApp(appId)}
            />
          ))}
        </RowGroup>
      ) : (
        <>
          <Notice icon="information-circle-outline" message={t('directions.noApps')} />
          <Button
            label={t('directions.copyCoordinates')}
            icon="copy-outline"
            onPress={() => {
              copyCoordinates(stadium);
              onClose();
            }}
          />
        </>
      )}
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
