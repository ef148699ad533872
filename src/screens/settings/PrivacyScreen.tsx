import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Screen, ScreenHeader, ScrollContent } from '../../components/ui/Screen';
import { spacing } from '../../config/theme';

const TOPICS = [
  { key: 'account', icon: 'person-circle-outline' },
  { key: 'location', icon: 'navigate-outline' },
  { key: 'requests', icon: 'search-outline' },
  { key: 'analytics', icon: 'stats-chart-outline' },
  { key: 'photos', icon: 'image-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} hasBackButton />
      <ScrollContent isFocusable>
        {TOPICS.map(({ key, icon }) => (
          <Card key={key} style={styles.card}>
            <View style={styles.titleLine}>
              <Icon name={icon} color="primary" />
              <AppText variant="bodyStrong" role="heading" style={styles.title}>
                {t(`privacy.${key}Title`)}
              </AppText>
            </View>
            <AppText color="textSecondary">{t(`privacy.${key}Text`)}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 14 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
