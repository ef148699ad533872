import type { App } from '../support/App.js';
import type { ScreenStates } from './screenState.js';

async function openSettings(app: App): Promise<void> {
  await app.launchWithMatches();
  await app.openTab('Settings');
}

async function openSettingsRow(app: App, titleKey: string): Promise<void> {
  await openSettings(app);
  await app.getRow(app.t(titleKey)).click();
}

export const settingsStates: ScreenStates = {
  async settings({ app }) {
    await openSettings(app);
    return app.getRadio('settings.themes.system');
  },
  async 'settings-clear-dialog'({ app }) {
    await openSettingsRow(app, 'settings.clearOffline');
    return app.getText('settings.clearOfflineMessage');
  },
  async coverage({ app }) {
    await openSettingsRow(app, 'coverage.title');
    return app.getText('coverage.live');
  },
  async 'coverage-loading'({ app, network }) {
    await network.stallRequests('/v1/competitions');
    await openSettingsRow(app, 'coverage.title');
    return app.skeleton;
  },
  async 'coverage-error'({ app, network }) {
    await network.failRequests('/v1/competitions');
    await openSettingsRow(app, 'coverage.title');
    return app.getText('errors.unreachableTitle');
  },
  async privacy({ app }) {
    await openSettingsRow(app, 'privacy.title');
    return app.getText('privacy.accountTitle');
  },
  async credits({ app }) {
    await openSettingsRow(app, 'credits.title');
    return app.getHeading(app.t('credits.fixtures'));
  },
};
