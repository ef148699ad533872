import { browserSystem } from './browserSystem';
import { BrowserMapView } from './map/BrowserMapView';

export const platformDependencies = { MapView: BrowserMapView, system: browserSystem };
