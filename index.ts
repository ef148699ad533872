import { NativeMapView } from './src/components/map/NativeMapView';
import { createDependencies } from './src/dependencies';
import { registerApp } from './src/registerApp';
import { deviceSystem } from './src/services/system';

registerApp(createDependencies({ MapView: NativeMapView, system: deviceSystem }));
