import { keepCoveredScreensLaidOut } from './browserLayout';
import { getBrowserLocale } from './browserLocale';
import { browserSystem } from './browserSystem';
import { BrowserMapView } from './map/BrowserMapView';

keepCoveredScreensLaidOut();

export const platformDependencies = {
  MapView: BrowserMapView,
  system: browserSystem,
  getDeviceLocale: getBrowserLocale,
};
