import { showToast } from '../src/components/ui/toast';
import type { SystemService } from '../src/services/system';

/** A localStorage key: the comma-separated URL schemes of the apps that count as installed. */
const INSTALLED_SCHEMES_KEY = 'preview.installedSchemes';
const DEFAULT_INSTALLED_SCHEMES = 'maps,comgooglemaps,waze';

/** Shows what a phone would have done, and emits it for the end-to-end tests. */
async function reportAction(action: string, value: string): Promise<void> {
  window.dispatchEvent(new CustomEvent('floodlit:system', { detail: { action, value } }));
  showToast(`Preview ${action}: ${value}`);
}

/** Stands in for an iPhone's other apps and system dialogs. */
export const browserSystem: SystemService = {
  platform: 'ios',
  async canOpenUrl(url) {
    const schemes = localStorage.getItem(INSTALLED_SCHEMES_KEY) ?? DEFAULT_INSTALLED_SCHEMES;
    return schemes.split(',').some((scheme) => url.startsWith(`${scheme}:`));
  },
  openUrl: (url) => reportAction('openUrl', url),
  openWebsite: (url) => reportAction('openWebsite', url),
  openAppSettings: () => reportAction('openAppSettings', 'Floodlit'),
  shareText: (text) => reportAction('shareText', text),
  copyText: (text) => reportAction('copyText', text),
  addCalendarEvent: (event) => reportAction('addCalendarEvent', JSON.stringify(event)),
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme ?? 'light dark';
  },
};
