import type { App } from '../support/App.js';
import { MOENCHENGLADBACH } from '../support/places.js';
import type { ScreenStates } from './screenState.js';

async function openLondonMatch(app: App, home: string): Promise<void> {
  await app.launch();
  await app.openMatch(home);
}

export const matchStates: ScreenStates = {
  async 'match-one-time-zone'({ app }) {
    await openLondonMatch(app, 'Arsenal');
    return app.getMatchRow('Tottenham');
  },
  async 'match-two-time-zones'({ app }) {
    await app.launch({ anchor: MOENCHENGLADBACH });
    await app.openMatch("M'gladbach");
    return app.getText('match.nothingReachable');
  },
  async 'match-also-reachable'({ app }) {
    await openLondonMatch(app, 'Tottenham');
    await app.getMatchRow('Chelsea').waitFor();
    await app.getMatchRow('Millwall').scrollIntoViewIfNeeded();
    return app.getMatchRow('Millwall');
  },
  async 'match-time-tbc'({ app }) {
    await openLondonMatch(app, 'Millwall');
    return app.getText('match.tbcNote');
  },
  async 'match-postponed'({ app }) {
    await openLondonMatch(app, 'Charlton');
    return app.getText('match.postponedNote');
  },
  async 'match-cancelled'({ app }) {
    await openLondonMatch(app, 'Watford');
    return app.getText('match.cancelledNote');
  },
  async 'match-offline'({ app, device }) {
    await app.launchWithMatches();
    await device.setAirplaneMode(true);
    await app.openMatch('Arsenal');
    return app.getText('match.offline');
  },
  async 'match-added-toast'({ app, device }) {
    await openLondonMatch(app, 'Arsenal');
    await device.holdToasts();
    await app.press('match.addToTrip');
    return app.getText('trip.added');
  },
};
