import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../config/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { hasFailed } from '../hooks/queryStatus';
import { useOpenTab } from '../hooks/useTabNavigation';
import { getFailureKind } from '../services/api/fixturesApi';
import { Button } from './ui/Button';
import { Screen, ScreenHeader, ScrollContent } from './ui/Screen';
import { SkeletonRows } from './ui/SkeletonRows';
import { StatusView } from './ui/StatusView';
import { LoadErrorView } from './LoadErrorView';

interface DetailFallbackProps {
  subject: 'stadium' | 'club' | 'match';
  query: UseQueryResult;
}

/** A detail screen that has nothing to show: it is loading, has failed or was not found. */
export function DetailFallback(props: DetailFallbackProps) {
  return (
    <Screen>
      <ScreenHeader hasBackButton />
      <ScrollContent>
        <FallbackContent {...props} />
      </ScrollContent>
    </Screen>
  );
}

function FallbackContent({ subject, query }: DetailFallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTab = useOpenTab();

  if (query.isSuccess || getFailureKind(query.error) === 'notFound') {
    return (
      <StatusView
        icon="help-circle-outline"
        title={t(`${subject}.notFound`)}
        message={t(`${subject}.notFoundMessage`)}
      >
        <Button label={t('common.goToMap')} onPress={() => openTab('Map')} />
      </StatusView>
    );
  }
  if (hasFailed(query) && !query.isFetching) {
    return <LoadErrorView error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <>
      <View style={styles.headerSkeleton} />
      <SkeletonRows layout="match" rowCount={4} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  headerSkeleton: { height: 180, borderRadius: radii.card, backgroundColor: colors.segmentTrack },
}));
