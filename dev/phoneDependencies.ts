import { NativeMapView } from '../src/components/map/NativeMapView';
import { deviceSystem } from '../src/services/system';

export const platformDependencies = { MapView: NativeMapView, system: deviceSystem };
