import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stadium } from '../../domain/model';
import { useNavigationApps } from '../../hooks/useNavigationApps';
import { Button } from '../ui/Button';
import { DirectionsSheet } from './DirectionsSheet';

interface DirectionsButtonProps {
  stadium: Stadium;
  variant: 'primary' | 'secondary';
}

export function DirectionsButton({ stadium, variant }: DirectionsButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Checked before the press, so that the chooser opens at its final height.
  const appIds = useNavigationApps();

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
