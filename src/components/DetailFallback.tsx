import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../config/theme';
import { hasFailed } from '../hooks/queryStatus';
import { useOpenTab } from '../hooks/useTabNavigation';
import { getFailureKind } from '../services/api/fixturesApi';
import { Button } from './ui/Button';
import { Screen, ScreenHeader, ScrollContent } from './ui/Screen';
import { SkeletonBlock, SkeletonRows } from './ui/SkeletonRows';
import { StatusView } from './ui/StatusView';
import { LoadErrorView } from './LoadErrorView';

interface DetailFallbackProps {
  subject: 'stadium' | 'club' | 'match';
  query: UseQueryResult;
  /** The whole screen while `query` loads. The default is a summary card above match rows. */
  skeleton?: ReactNode;
}

/** A detail screen that has nothing to show: it is loading, has failed or was not found. */
export function DetailFallback({
  subject,
  query,
  skeleton = <ListSkeleton />,
}: DetailFallbackProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  if (query.isSuccess || getFailureKind(query.error) === 'notFound') {
    return (
      <UntitledScreen>
        <StatusView
          icon="help-circle-outline"
          title={t(`${subject}.notFound`)}
          message={t(`${subject}.notFoundMessage`)}
        >
          <Button label={t('common.goToMap')} onPress={() => openTab('Map')} />
        </StatusView>
      </UntitledScreen>
    );
  }
  if (hasFailed(query) && !query.isFetching) {
    return (
      <UntitledScreen>
        <LoadErrorView error={query.error} onRetry={() => void query.refetch()} />
      </UntitledScreen>
    );
  }
  return skeleton;
}

function ListSkeleton() {
  return (
    <UntitledScreen>
      <SkeletonBlock height={180} style={styles.summary} />
      <SkeletonRows layout="match" rowCount={4} />
    </UntitledScreen>
  );
}

function UntitledScreen({ children }: PropsWithChildren) {
  return (
    <Screen>
      <ScreenHeader hasBackButton />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { borderRadius: radii.card } });
