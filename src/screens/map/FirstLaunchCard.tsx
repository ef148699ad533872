import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logoMark from '../../../assets/identity/logo-mark.png';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { MapAttribution } from './MapFooter';

interface FirstLaunchCardProps {
  onUseLocation: () => void;
  onSearch: () => void;
}

export function FirstLaunchCard({ onUseLocation, onSearch }: FirstLaunchCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.container, { paddingTop: top, paddingBottom: Math.max(bottom, spacing.lg) }]}
    >
      <MapAttribution />
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Image source={logoMark} accessibilityLabel="" style={styles.logo} />
          <AppText variant="heading">Floodlit</AppText>
        </View>
        <AppText variant="display" role="heading" maxFontSizeMultiplier={1.4}>
          {t('firstLaunch.title')}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {t('firstLaunch.message')}
        </AppText>
        <Button label={t('firstLaunch.useLocation')} icon="navigate" onPress={onUseLocation} />
        <Button
          label={t('firstLaunch.searchPlace')}
          icon="search"
          variant="secondary"
          onPress={onSearch}
        />
        <AppText variant="footnote" color="textSecondary" isCentered style={styles.disclosure}>
          {t('firstLaunch.disclosure')}
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: {
    flexGrow: 0,
    alignSelf: 'stretch',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 32px ${colors.shadow}`,
  },
  content: { gap: 10, padding: 20 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: spacing.xs },
  logo: { width: 36, height: 36, borderRadius: 10 },
  message: { marginBottom: spacing.sm },
  disclosure: { marginTop: spacing.xs },
}));
