import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { ListRow } from '../../components/ui/ListRow';
import { showToast } from '../../components/ui/toast';
import { useDeviceState } from '../../context/AppContext';
import { useFormatter } from '../../context/FormatterContext';
import { listViewFixtures, createOriginalView } from '../../domain/snapshot';
import { useSnapshot } from '../../hooks/useSnapshot';

export function ClearOfflineDataRow() {
  const { t } = useTranslation();

  const { formatRelativeTime } = useFormatter();
  const { snapshot, clearSnapshot } = useSnapshot();
  const nowMs = useDeviceState((device) => device.nowMs);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  async function confirmClear(): Promise<void> {
    closeDialog();
    const isCleared = await clearSnapshot();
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
            <Button label={t('common.clear')} onPress={() => void confirmClear()} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}
