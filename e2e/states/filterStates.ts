import type { App } from '../support/App.js';
import { PLYMOUTH } from '../support/places.js';
import type { StoredState } from '../support/storedState.js';
import { ANY_TEXT } from '../support/translations.js';
import type { ScreenStates } from './screenState.js';

async function openFilters(app: App): Promise<void> {
  await app.launch();
  await app.press('filters.title');
}

async function openBestWeekends(app: App, state?: StoredState): Promise<void> {
  await app.launch(state);
  await app.openTab('Trip');
  await app.press('dates.bestWeekends');
}

export const filterStates: ScreenStates = {
  async 'filters-by-country'({ app }) {
    await openFilters(app);
    return app.page.getByRole('checkbox').first();
  },
  async 'filters-by-name'({ app }) {
    await openFilters(app);
    await app.getRadio('filters.byName').click();
    return app.page.getByRole('checkbox').first();
  },
  async 'filters-none-selected'({ app }) {
    await openFilters(app);
    await app.press('filters.clearGroup', { group: app.t('filters.allCompetitions') });
    return app.getText('filters.noneSelected');
  },
  async 'filters-no-competitions'({ app }) {
    await openFilters(app);
    await app.search('qqqxx');
    return app.getText('filters.noCompetitions');
  },
  async 'filters-loading'({ app, network }) {
    await network.stallRequests('/v1/competitions');
    await openFilters(app);
    return app.skeleton;
  },
  async 'filters-error'({ app, network }) {
    await network.failRequests('/v1/');
    await openFilters(app);
    return app.getText('errors.unreachableTitle');
  },
  async 'filters-offline'({ app, device }) {
    await app.launchWithMatches();
    await device.setAirplaneMode(true);
    await app.press('filters.title');
    return app.getText('filters.offline');
  },
  async 'calendar-range'({ app }) {
    await openFilters(app);
    await app.getRadio('dates.custom').click();
    await app.waitForSheet();
    await app.getDay('2026-03-13').click();
    await app.getDay('2026-03-22').click();
    return app
      .getDay('2026-03-21')
      .and(app.page.getByLabel(app.t('common.matchCount', { count: 2 })));
  },
  async 'best-weekends'({ app }) {
    await openBestWeekends(app);
    return app.page.getByTestId('weekend-row').first();
  },
  async 'best-weekends-loading'({ app, network }) {
    await network.stallRequests('/v1/fixture-counts');
    await openBestWeekends(app);
    return app.skeleton;
  },
  async 'best-weekends-empty'({ app }) {
    await openBestWeekends(app, { anchor: PLYMOUTH });
    return app.dialog.getByText(app.createPattern('map.widenDistance', { distance: ANY_TEXT }));
  },
  async 'best-weekends-error'({ app, network }) {
    await network.rejectRequests('/v1/fixture-counts');
    await openBestWeekends(app);
    return app.getText('errors.rejectedTitle');
  },
};
