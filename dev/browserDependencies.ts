import { reportStoredFontScale } from './browserFontScale';
import { keepCoveredScreensLaidOut } from './browserLayout';
import { getBrowserLocale } from './browserLocale';
import { disableHoverState } from './browserPointer';
import { browserSystem } from './browserSystem';
import { BrowserMapView } from './map/BrowserMapView';

keepCoveredScreensLaidOut();
disableHoverState();
reportStoredFontScale();

export const platformDependencies = {
  MapView: BrowserMapView,
  system: browserSystem,
  getDeviceLocale: getBrowserLocale,
};
