import { StyleSheet, View } from 'react-native';
import { getClubColor } from '../../components/club/ClubBadge';
import { ButtonRow } from '../../components/ui/Button';
import { CollapsingHeader } from '../../components/ui/CollapsingHeader';
import { ScrollContent } from '../../components/ui/Screen';
import { SkeletonBlock, SkeletonRows } from '../../components/ui/SkeletonRows';
import { radii, spacing } from '../../config/theme';
import { StadiumPicture } from './StadiumPicture';

export function StadiumSkeleton() {
  return (
    <View style={styles.screen}>
      <CollapsingHeader title="" isCollapsed={false} />
      <ScrollContent isFocusable>
        <StadiumPicture tintColor={getClubColor(undefined)} />
        <View style={styles.titles}>
          <SkeletonBlock width="65%" height={24} />
          <SkeletonBlock width="45%" />
        </View>
        <SkeletonBlock height={66} style={styles.card} />
        <ButtonRow>
          <SkeletonBlock height={50} style={styles.button} />
          <SkeletonBlock height={50} style={styles.button} />
        </ButtonRow>
        <SkeletonRows layout="icon" rowCount={2} />
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  titles: { gap: 10, paddingVertical: spacing.xs },
  card: { borderRadius: radii.card },
  button: { flex: 1, borderRadius: radii.card },
});
