import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import type { Dependencies } from './dependencies';
import { installCrashHandler } from './services/telemetry/crashReports';

export function registerApp(dependencies: Dependencies): void {
  void preventAutoHideAsync();
  installCrashHandler(ErrorUtils, dependencies.telemetry);
  registerRootComponent(() => <App dependencies={dependencies} />);
}
