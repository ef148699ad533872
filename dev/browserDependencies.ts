import { keepCoveredScreensLaidOut } from './browserLayout';
import { browserSystem } from './browserSystem';
import { BrowserMapView } from './map/BrowserMapView';

keepCoveredScreensLaidOut();

export const platformDependencies = { MapView: BrowserMapView, system: browserSystem };
