import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../components/ui/toast';
import { useDeviceState, useServices } from '../context/AppContext';
import { advanceFilter, hasExpiredDates, type FilterState } from '../domain/filter';

/** The stored filter, brought up to today. */
export function useCurrentFilter(): FilterState {
  const { t } = useTranslation();
  const { stores } = useServices();
  const today = useDeviceState((device) => device.today);
  const storedFilter = useStore(stores.filter);
  const isExpired = hasExpiredDates(storedFilter, today);

  useEffect(() => {
    if (!isExpired) return;
    showToast(t('dates.expired'));
    void stores.filter.update((filter) => advanceFilter(filter, today));
  }, [isExpired, stores, t, today]);

  return useMemo(() => advanceFilter(storedFilter, today), [storedFilter, today]);
}
