import type { App } from '../support/App.js';
import { ANY_TEXT } from '../support/translations.js';
import type { ScreenStates } from './screenState.js';

/** Ends on the Trip tab, without the toast that confirms an addition. */
async function openTrip(app: App, ...homeClubs: string[]): Promise<void> {
  await app.launch();
  await app.planTrip(...homeClubs);
  await app.page.clock.fastForward('00:10');
}

export const tripStates: ScreenStates = {
  async 'trip-empty'({ app }) {
    await app.launch();
    await app.openTab('Trip');
    return app.getText('trip.emptyTitle');
  },
  async 'trip-verdicts'({ app }) {
    await openTrip(app, 'Arsenal', 'Tottenham', 'Chelsea', 'Brighton');
    return app.getText('trip.verdict.clash');
  },
  async 'trip-changed'({ app, reimportSchedule }) {
    await openTrip(app, 'Tottenham', 'Chelsea');
    await reimportSchedule('eng1.txt', '17:30  Chelsea', '19:45  Chelsea');
    await app.relaunch();
    await app.page.getByRole('tab', { name: app.t('tabs.tripChanges', { count: 1 }) }).click();
    return app.getText('trip.change.moved', { teams: `Chelsea${ANY_TEXT}` });
  },
  async 'trip-offline'({ app, device }) {
    await openTrip(app, 'Arsenal', 'Millwall');
    await device.setAirplaneMode(true);
    return app.getText('trip.offline');
  },
  async 'trip-past-matches'({ app }) {
    await openTrip(app, 'Arsenal', 'Fulham');
    await app.page.clock.setSystemTime('2026-03-15T09:00:00Z');
    await app.relaunch();
    await app.openTab('Trip');
    await app.getRow(app.t('trip.pastMatches')).click();
    return app.getMatchRow('Arsenal');
  },
};
