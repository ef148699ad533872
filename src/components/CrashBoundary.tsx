import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/AppContext';
import { createCrashEvent } from '../services/telemetry/crashReports';
import { Button } from './ui/Button';
import { Screen } from './ui/Screen';
import { StatusView } from './ui/StatusView';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusView
        icon="bandage-outline"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
      >
        <Button label={t('common.goToMap')} onPress={() => resetErrorBoundary()} />
      </StatusView>
    </Screen>
  );
}

export function CrashBoundary({ children }: PropsWithChildren) {
  const { telemetry } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => void telemetry.track(createCrashEvent(error, false))}
    >
      {children}
    </ErrorBoundary>
  );
}
