import { useTranslation } from 'react-i18next';
import { getFailureKind } from '../services/api/fixturesApi';
import { Button } from './ui/Button';
import { StatusView } from './ui/StatusView';

interface LoadErrorViewProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function LoadErrorView({ error, onRetry, isCompact }: LoadErrorViewProps) {
  const { t } = useTranslation();
  const cause = getFailureKind(error) === 'rejected' ? 'rejected' : 'unreachable';
  return (
    <StatusView
      icon={cause === 'rejected' ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t(`errors.${cause}Title`)}
      message={t(`errors.${cause}Message`)}
      isCompact={isCompact}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </StatusView>
  );
}
