import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/AppContext';
import type { Stadium } from '../../domain/model';
import { listInstalledNavigationApps } from '../../services/navigationApps';
import { Button } from '../ui/Button';
import { DirectionsSheet } from './DirectionsSheet';

interface DirectionsButtonProps {
  stadium: Stadium;
  variant: 'primary' | 'secondary';
}

export function DirectionsButton({ stadium, variant }: DirectionsButtonProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  // Checked before the press, so that the chooser opens at its final height.
  const { data: appIds } = useQuery({
    queryKey: ['navigationApps'],
    queryFn: () => listInstalledNavigationApps(system.canOpenUrl, system.platform),
  });

  return (
    <>
      <Button
        label={t('directions.title')}
        icon="navigate"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && appIds && (
        <DirectionsSheet stadium={stadium} appIds={appIds} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
