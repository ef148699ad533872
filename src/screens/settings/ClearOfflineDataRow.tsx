import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { ListRow } from '../../components/ui/ListRow';
import { showToast } from '../../components/ui/toast';
import { useDeviceState, useServices } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { listViewFixtures, createOriginalView } from '../../domain/snapshot';

export function ClearOfflineDataRow() {
  const { t } = useTranslation();
  const { stores } = useServices();
  const { formatRelativeTime } = useFormatter();
  const snapshot = useStore(stores.snapshot);
  const nowMs = useDeviceState((device) => device.nowMs);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  async function clearSnapshot(): Promise<void> {
    closeDialog();
    const isCleared = await stores.snapshot.update(() => null);
    showToast(t(isCleared ? 'settings.offlineCleared' : 'common.saveFailed'));
  }

  const summary =
    snapshot &&
    t('settings.offlineSummary', {
      matches: t('common.matchCount', {
        count: listViewFixtures(createOriginalView(snapshot)).length,
      }),
      relativeTime: formatRelativeTime(snapshot.loadedAt, nowMs),
    });

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('settings.clearOffline')}
        subtitle={summary ?? t('settings.offlineEmpty')}
        onPress={snapshot ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && (
        <Dialog title={t('settings.clearOffline')} onClose={closeDialog}>
          <AppText color="textSecondary">{t('settings.clearOfflineMessage')}</AppText>
          <ButtonRow>
            <Button label={t('common.cancel')} variant="secondary" onPress={closeDialog} />
            <Button label={t('common.clear')} onPress={() => void clearSnapshot()} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}
