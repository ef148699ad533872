import { useEffect, useState } from 'react';
import { showToast } from '../components/ui/toast';
import type { AppServices } from '../context/AppContext';
import type { Dependencies } from '../dependencies';
import { i18n } from '../i18n/i18n';
import { selectLanguage } from '../i18n/languages';
import { createDeviceStore, watchDevice } from '../services/deviceState';
import { loadStores, type Stores } from '../services/storage/stores';
import type { Telemetry } from '../services/telemetry/telemetry';

/** Telemetry runs only after the first-launch card has disclosed it, and while it is switched on. */
function startTelemetry(telemetry: Telemetry, { settings }: Stores): void {
  function applyConsent(): void {
    const { analyticsEnabled, locationPrompted } = settings.getState();
    telemetry.setEnabled(analyticsEnabled && locationPrompted);
  }
  applyConsent();
  settings.subscribe(applyConsent);
  void telemetry.track({ name: 'app_opened' });
}

async function loadServices(dependencies: Dependencies): Promise<AppServices> {
  const deviceStore = createDeviceStore(dependencies);
  const { today, languageTags } = deviceStore.getState();
  const [stores] = await Promise.all([
    loadStores(dependencies.storage, today, () => showToast(i18n.t('common.saveFailed'))),
    i18n.changeLanguage(selectLanguage(languageTags).tag),
  ]);
  // Before the first render, so that a crash in it is reported.
  startTelemetry(dependencies.telemetry, stores);
  return { ...dependencies, stores, deviceStore };
}

/** Repeats failed writes whenever the app enters or leaves the foreground. */
function watchUnsavedChanges({ stores, deviceStore }: AppServices): () => void {
  return deviceStore.subscribe((device, previousDevice) => {
    if (device.isForeground === previousDevice.isForeground) return;
    Object.values(stores).forEach((store) => void store.flush());
  });
}

/** Null until the stored values are read. */
export function useAppServices(dependencies: Dependencies): AppServices | null {
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    void loadServices(dependencies).then(setServices);
  }, [dependencies]);

  useEffect(() => {
    if (!services) return;
    const unsubscribers = [
      watchDevice(services.deviceStore, services),
      watchUnsavedChanges(services),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [services]);

  return services;
}
