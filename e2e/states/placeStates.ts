import type { App } from '../support/App.js';
import { DUNDEE, LONDON, MOENCHENGLADBACH } from '../support/places.js';
import type { ScreenStates } from './screenState.js';

async function openPlaces(app: App, savedPlaces = [LONDON, MOENCHENGLADBACH, DUNDEE]) {
  await app.launch({ savedPlaces });
  await app.openTab('Places');
}

async function openOptions(app: App): Promise<void> {
  await openPlaces(app);
  await app.press('places.options', { place: MOENCHENGLADBACH.label });
  await app.waitForSheet();
}

export const placeStates: ScreenStates = {
  async 'places-empty'({ app }) {
    await openPlaces(app, []);
    return app.getText('places.empty');
  },
  async 'places-list'({ app }) {
    await openPlaces(app);
    return app.getText('places.hint');
  },
  async 'places-options'({ app }) {
    await openOptions(app);
    return app.getButton('places.moveUp');
  },
  async 'places-rename'({ app }) {
    await openOptions(app);
    await app.press('places.rename');
    return app.getButton('places.saveName');
  },
  async 'places-rename-invalid'({ app }) {
    await openOptions(app);
    await app.press('places.rename');
    await app.press('search.clearText');
    return app.getText('places.labelError.empty');
  },
  async 'places-deleted-toast'({ app, device }) {
    await openOptions(app);
    await device.holdToasts();
    await app.press('places.delete');
    return app.getButton('common.undo');
  },
};
