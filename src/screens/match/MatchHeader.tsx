import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClubBadge, getClubColor } from '../../components/club/ClubBadge';
import { getStatusBadge } from '../../components/match/statusBadge';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { HEADER_BAR_HEIGHT } from '../../components/ui/CollapsingHeader';
import { artworkColors, radii, spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { ensureContrast } from '../../domain/color';
import type { DisplayStatus } from '../../domain/matchStatus';
import type { Club, Fixture } from '../../domain/model';

const { dark, light } = artworkColors;

const getBackdropColor = (club: Club) => ensureContrast(getClubColor(club), dark, light);

export function MatchHeader({ fixture, status }: { fixture: Fixture; status: DisplayStatus }) {
  const { t } = useTranslation();
  const { formatRound, formatTeams } = useFormatter();
  const { scheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const { match, homeClub, awayClub, competition } = fixture;
  // The dark theme fades into the screen; the light theme ends in a rounded edge.
  const shadeColor = scheme === 'dark' ? dark : `${dark}66`;

  return (
    <View style={[styles.header, scheme === 'light' && styles.roundedHeader, { paddingTop: top }]}>
      <LinearGradient
        colors={[getBackdropColor(homeClub), getBackdropColor(awayClub)]}
        locations={[0.2, 0.8]}
        start={{ x: 0, y: 0.2 }}
        end={{ x: 1, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[`${dark}00`, shadeColor]}
        locations={[0.35, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.competition}>
        <AppText variant="bodyStrong" isCentered maxFontSizeMultiplier={1.3} style={styles.text}>
          {competition.name}
        </AppText>
        {match.roundName && (
          <AppText variant="footnote" isCentered maxFontSizeMultiplier={1.3} style={styles.text}>
            {formatRound(match.roundName)}
          </AppText>
        )}
      </View>
      <View accessible role="heading" aria-label={formatTeams(fixture)} style={styles.teams}>
        <Team club={homeClub} />
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={1.3}
          style={[styles.text, styles.versus]}
        >
          {t('match.versus')}
        </AppText>
        <Team club={awayClub} />
      </View>
      <View style={styles.badges}>
        <Badge {...getStatusBadge(status, t)} />
        {competition.isSample && <Badge label={t('map.sampleFixtures')} tone="warning" />}
      </View>
    </View>
  );
}

function Team({ club }: { club: Club }) {
  return (
    <View style={styles.team}>
      <ClubBadge club={club} width={76} />
      <AppText
        variant="heading"
        isCentered
        numberOfLines={3}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[styles.text, styles.teamName]}
      >
        {club.shortName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md, overflow: 'hidden' },
  roundedHeader: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  competition: {
    minHeight: HEADER_BAR_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: TOUCH_TARGET_SIZE + spacing.xl,
  },
  text: { color: light },
  teams: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  team: { flex: 1, alignItems: 'center', gap: spacing.sm },
  teamName: { alignSelf: 'stretch', fontSize: 17 },
  versus: { marginTop: spacing.xxl },
  badges: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});
