import type { App } from '../support/App.js';
import type { ScreenStates } from './screenState.js';

async function openSearch(app: App): Promise<void> {
  await app.launchWithMatches();
  await app.openTab('Search');
}

export const searchStates: ScreenStates = {
  async 'search-empty'({ app }) {
    await openSearch(app);
    return app.getText('search.introTitle');
  },
  async 'search-too-short'({ app }) {
    await openSearch(app);
    await app.search('d');
    return app.getText('search.tooShort');
  },
  async 'search-loading'({ app, network }) {
    await network.stallRequests('/v1/search');
    await openSearch(app);
    await app.search('dortmund');
    return app.skeleton;
  },
  async 'search-results'({ app }) {
    await openSearch(app);
    await app.search('dortmund');
    return app.getHeading(app.t('search.clubs'));
  },
  async 'search-no-results'({ app }) {
    await openSearch(app);
    await app.search('qqqxx');
    return app.getText('search.noResults', { query: 'qqqxx' });
  },
  async 'search-recent'({ app }) {
    await openSearch(app);
    for (const query of ['Madrid', 'Borussia Mönchengladbach']) {
      await app.search(query);
      await app.page.keyboard.press('Enter');
    }
    await app.press('search.clearText');
    return app.getText('search.recent');
  },
  async 'search-offline'({ app, device }) {
    await openSearch(app);
    await device.setAirplaneMode(true);
    await app.search('arsenal');
    return app.getText('search.offline');
  },
  async 'search-unreachable'({ app, network }) {
    await openSearch(app);
    await network.failRequests('/v1/');
    await app.search('tokyo');
    return app.getText('errors.unreachableMessage');
  },
};
