import { DUNDEE, MOENCHENGLADBACH, NAIROBI, PLYMOUTH } from '../support/places.js';
import { ANY_TEXT } from '../support/translations.js';
import type { ScreenStates } from './screenState.js';

export const mapStates: ScreenStates = {
  async 'first-launch'({ app }) {
    await app.launchFreshInstall();
    return app.getButton('firstLaunch.searchPlace');
  },
  async 'map-matches'({ app }) {
    await app.launch();
    return app.getMatchRow('Arsenal');
  },
  async 'map-long-names'({ app }) {
    await app.launch({ anchor: MOENCHENGLADBACH });
    return app.matchRows.first();
  },
  async 'map-list-expanded'({ app }) {
    await app.launchWithMatches();
    await app.expandList();
    return app.getMatchRow('Chelsea');
  },
  async 'map-postponed-and-cancelled'({ app }) {
    await app.launchWithMatches();
    await app.expandList();
    await app.getMatchRow('Watford').scrollIntoViewIfNeeded();
    return app.getText('match.status.cancelled');
  },
  async 'map-loading'({ app, network }) {
    await network.stallRequests('/v1/fixtures');
    await app.launch();
    return app.skeleton;
  },
  async 'map-no-anchor'({ app }) {
    await app.launchFreshInstall();
    await app.press('firstLaunch.searchPlace');
    await app.openTab('Map');
    return app.getText('map.noAnchor');
  },
  async 'map-no-matches'({ app }) {
    await app.launch({ anchor: PLYMOUTH });
    return app.getText('map.widenDistance', { distance: ANY_TEXT });
  },
  async 'map-not-covered'({ app }) {
    await app.launch({ anchor: NAIROBI });
    return app.getText('map.notCovered');
  },
  async 'map-season-over'({ app }) {
    await app.page.clock.setSystemTime('2026-06-20T10:00:00Z');
    await app.launch();
    return app.getText('map.seasonOver');
  },
  async 'map-offline'({ app, device }) {
    await app.launchWithMatches();
    await device.setAirplaneMode(true);
    return app.offlineBanner;
  },
  async 'map-needs-connection'({ app, device }) {
    await app.launchWithMatches();
    await device.setAirplaneMode(true);
    await app.press('dates.d14');
    return app.getText('map.needsConnection');
  },
  async 'map-tiles-failed'({ app, network }) {
    await network.setBasemapAvailable(false);
    await app.launchWithMatches();
    return app.getButton('map.retryTiles');
  },
  async 'map-sample-fixtures'({ app, network }) {
    await network.transformResponses('/v1/fixtures', (body) =>
      body.replace(/"isSample"\s*:\s*false/g, '"isSample":true'),
    );
    await app.launch();
    return app.getText('map.sampleFixtures');
  },
  async 'map-competition-filter'({ app }) {
    await app.launch();
    await app.openTab('Search');
    await app.search('Championship');
    await app.getRow('Championship').first().click();
    return app.getButton('map.removeCompetitionFilter', { name: 'Championship' });
  },
  async 'map-stadium-chooser'({ app, map }) {
    await app.launchWithMatches({ anchor: DUNDEE });
    await map.pressCluster();
    return app.getHeading(app.t('map.chooseStadium'));
  },
  async 'map-location-denied-toast'({ app, device }) {
    await app.launchWithMatches();
    await device.holdToasts();
    await app.press('firstLaunch.useLocation');
    return app.getText('location.denied');
  },
  async crash({ app }) {
    await app.launchWithMatches();
    // From the next press on, so that no earlier render removes the button.
    await app.page.evaluate(() => {
      function throwError(): never {
        throw new Error('Injected rendering failure');
      }
      const breakNumberFormat = () =>
        Object.defineProperty(Intl.NumberFormat.prototype, 'format', { get: throwError });
      window.addEventListener('click', breakNumberFormat, { capture: true, once: true });
    });
    await app.press('filters.title');
    return app.getText('errors.crashTitle');
  },
};
