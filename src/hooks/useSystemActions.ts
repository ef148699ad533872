import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/toast';
import { useDeviceState, useServices } from '../context/AppContext';
import { useFormatter } from '../context/FormatterContext';
import { getEventTimes } from '../domain/calendarEvent';
import { getDisplayStatus } from '../domain/matchStatus';
import type { Anchor, Fixture, Stadium } from '../domain/model';
import type { TripEntry } from '../domain/trip';
import { joinDetails } from '../i18n/formatter';
import { buildDirectionsUrl, type NavigationAppId } from '../services/navigationApps';

/** Actions that leave the app. A failure is shown as a toast. */
export function useSystemActions() {
  const { t } = useTranslation();
  const { system, environment, telemetry } = useServices();
  const formatter = useFormatter();
  const timeZone = useDeviceState((device) => device.timeZone);

  function reportFailure(action: Promise<void>, message: string = t('common.actionFailed')): void {
    action.catch(() => showToast(message));
  }

  const describeStadium = ({ name, city }: Stadium) => `${name}, ${city}`;

  const getStadiumUrl = ({ id }: Stadium) =>
    `${environment.publicBaseUrl}/stadium/${encodeURIComponent(id)}`;

  function describeTripEntry(entry: TripEntry): string {
    const status = getDisplayStatus(entry.match, entry.isListed);
    return [
      joinDetails(
        formatter.formatKickoff(entry.match),
        formatter.formatTeams(entry),
        status !== 'scheduled' && t(`match.status.${status}`),
      ),
      describeStadium(entry.stadium),
      getStadiumUrl(entry.stadium),
    ].join('\n');
  }

  return {
    openDirections(appId: NavigationAppId, stadium: Stadium, origin: Anchor | null) {
      void telemetry.track({ name: 'directions_opened', navigationApp: appId });
      // The navigation app finds the device's position itself.
      const start = origin?.type === 'place' ? origin : null;
      reportFailure(system.openUrl(buildDirectionsUrl(appId, system.platform, stadium, start)));
    },
    openWebsite: (url: string) => reportFailure(system.openWebsite(url)),
    copyCoordinates({ lat, lon }: Stadium) {
      const copy = system.copyText(`${lat}, ${lon}`);
      reportFailure(copy.then(() => showToast(t('directions.copied'))));
    },
    shareStadium(stadium: Stadium) {
      void telemetry.track({ name: 'stadium_shared' });
      reportFailure(system.shareText(getStadiumUrl(stadium)));
    },
    shareTrip(entries: TripEntry[]) {
      void telemetry.track({ name: 'trip_shared' });
      const paragraphs = [
        t('trip.shareTitle'),
        ...entries.map(describeTripEntry),
        t('match.notice'),
      ];
      reportFailure(system.shareText(paragraphs.join('\n\n')));
    },
    addToCalendar(fixture: Fixture) {
      const { match, stadium, competition } = fixture;
      const teams = formatter.formatTeams(fixture);
      const event = {
        ...getEventTimes(match, timeZone),
        title: match.kickoffConfirmed ? teams : `${teams} (${t('match.tbc')})`,
        location: describeStadium(stadium),
        notes: [competition.name, getStadiumUrl(stadium), t('match.notice')].join('\n'),
      };
      reportFailure(system.addCalendarEvent(event), t('match.calendarFailed'));
    },
  };
}
