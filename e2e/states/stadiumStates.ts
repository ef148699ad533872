import { PHOTO_STADIUM_ID } from '../environment/testData.js';
import type { App } from '../support/App.js';
import { MOENCHENGLADBACH } from '../support/places.js';
import { ANY_TEXT } from '../support/translations.js';
import type { ScreenStates } from './screenState.js';

const STADIUM_PATH = '/stadium/arsenal-stadium-holloway';

async function openDirections(app: App): Promise<void> {
  await app.launch({ path: STADIUM_PATH });
  await app.press('directions.title');
}

async function openClub(app: App): Promise<void> {
  await app.launch({ path: STADIUM_PATH });
  await app.getRow('Arsenal, ').click();
}

export const stadiumStates: ScreenStates = {
  async 'stadium-illustration'({ app }) {
    await app.launch({ anchor: MOENCHENGLADBACH, path: '/stadium/borussia-park' });
    return app.matchRows.first();
  },
  async 'stadium-photo'({ app, network }) {
    await network.servePhoto();
    await app.launch({ path: `/stadium/${PHOTO_STADIUM_ID}` });
    return app.getText('stadium.photoCredit', { credit: ANY_TEXT });
  },
  async 'stadium-scrolled'({ app }) {
    await app.launch({ path: '/stadium/falmer-stadium' });
    const lastRow = app.matchRows.nth(2);
    await lastRow.scrollIntoViewIfNeeded();
    return lastRow;
  },
  async 'stadium-no-fixtures'({ app }) {
    await app.launch({ path: '/stadium/wembley' });
    return app.getText('stadium.noFixtures');
  },
  async 'stadium-loading'({ app, network }) {
    await network.stallRequests('/v1/stadiums');
    await app.launch({ path: '/stadium/anfield' });
    return app.skeleton;
  },
  async 'stadium-error'({ app, network }) {
    await network.failRequests('/v1/stadiums');
    await app.launch({ path: '/stadium/anfield' });
    return app.getText('errors.unreachableTitle');
  },
  async 'stadium-not-found'({ app }) {
    await app.launch({ path: '/stadium/unknown' });
    return app.getText('stadium.notFound');
  },
  async 'stadium-offline'({ app, device }) {
    await app.launchWithMatches();
    await device.setAirplaneMode(true);
    await app.openMatch('Arsenal');
    await app.getRow('Emirates Stadium').click();
    return app.getText('stadium.partial');
  },
  async directions({ app }) {
    await openDirections(app);
    return app.getText('directions.about', { duration: ANY_TEXT }).first();
  },
  async 'directions-time-unavailable'({ app, network }) {
    await network.failRequests('/v1/eta');
    await openDirections(app);
    return app.getText('directions.unavailable').first();
  },
  async 'directions-no-apps'({ app, device }) {
    await device.setInstalledSchemes([]);
    await openDirections(app);
    return app.getText('directions.noApps');
  },
  async club({ app }) {
    await openClub(app);
    return app.getMatchRow('Brighton');
  },
  async 'club-offline'({ app, network }) {
    await network.failRequests('/v1/clubs');
    await openClub(app);
    return app.getText('stadium.partial');
  },
};
