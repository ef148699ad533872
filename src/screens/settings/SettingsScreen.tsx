import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScreenHeader, ScrollContent } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { artworkColors, spacing } from '../../config/theme';
import { useServices, useSetting, useUpdateSettings } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';
import type { RootNavigation } from '../../navigation/routes';
import { ClearOfflineDataRow } from './ClearOfflineDataRow';

const THEMES = ['system', 'light', 'dark'] as const;
const UNITS = ['km', 'mi'] as const;
/** `activeThumbColor` is react-native-web's name for the thumb's colour while the switch is on. */
const SWITCH_THUMB_PROPS = {
  thumbColor: artworkColors.light,
  activeThumbColor: artworkColors.light,
};

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { appVersion } = useServices().environment;
  const updateSettings = useUpdateSettings();

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent isAboveBar>
        <Section title={t('settings.theme')}>
          <SegmentedControl
            accessibilityLabel={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={useSetting('theme')}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Section>
        <Section title={t('settings.distance')}>
          <SegmentedControl
            accessibilityLabel={t('settings.distance')}
            options={UNITS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
            value={useSetting('unit')}
            onChange={(unit) => updateSettings({ unit })}
          />
        </Section>
        <Section title={t('settings.privacyAndStorage')}>
          <RowGroup>
            <AnalyticsRow />
            <ClearOfflineDataRow />
          </RowGroup>
        </Section>
        <Section title={t('settings.about')}>
          <RowGroup>
            <ListRow
              icon="trophy-outline"
              title={t('coverage.title')}
              subtitle={t('settings.coverageHint')}
              onPress={() => navigation.navigate('Coverage')}
            />
            <ListRow
              icon="shield-checkmark-outline"
              title={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon="document-text-outline"
              title={t('credits.title')}
              onPress={() => navigation.navigate('Credits')}
            />
          </RowGroup>
        </Section>
        <AppText variant="caption" color="textSecondary" isCentered style={styles.disclaimer}>
          {t('settings.notAffiliated')}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered style={styles.version}>
          {`Floodlit ${appVersion}`}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

function AnalyticsRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const updateSettings = useUpdateSettings();
  return (
    <ListRow
      icon="stats-chart"
      title={t('settings.analytics')}
      subtitle={t('settings.analyticsHint')}
      trailing={
        <Switch
          accessibilityLabel={t('settings.analytics')}
          value={useSetting('analyticsEnabled')}
          onValueChange={(analyticsEnabled) => updateSettings({ analyticsEnabled })}
          trackColor={{ true: colors.primary, false: colors.textDisabled }}
          {...SWITCH_THUMB_PROPS}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginTop: spacing.sm },
  version: { marginTop: -spacing.md },
});
