import { useTranslation } from 'react-i18next';
import { describeLeg, getVerdictBadge } from '../../components/match/legText';
import { MatchRow } from '../../components/match/MatchRow';
import { RowGroup } from '../../components/ui/Card';
import { Notice, OfflineNotice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { useFormatter } from '../../context/FormatterContext';
import type { Fixture } from '../../domain/model';
import { useReachableMatches } from '../../hooks/useReachableMatches';

export function AlsoReachable({ fixture }: { fixture: Fixture }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { matches, isLoading, isOffline } = useReachableMatches(fixture);

  function renderBody() {
    if (isOffline) return <OfflineNotice message={t('match.reachableOffline')} />;
    if (isLoading) return <SkeletonRows layout="match" rowCount={2} hasLabel={false} />;
    if (matches.length === 0)
      return <Notice icon="time-outline" message={t('match.nothingReachable')} />;
    return (
      <RowGroup>
        {matches.map(({ fixture: other, leg }) => (
          <MatchRow
            key={other.match.id}
            fixture={other}
            heading="day"
            trailingText={formatter.formatDistance(other.distanceKm ?? 0)}
            badge={leg ? getVerdictBadge(leg, t) : undefined}
            note={leg ? describeLeg(leg, t, formatter) : t('trip.timeUnknown')}
          />
        ))}
      </RowGroup>
    );
  }

  return <Section title={t('match.alsoReachable')}>{renderBody()}</Section>;
}
