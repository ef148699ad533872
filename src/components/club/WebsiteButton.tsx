import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Club } from '../../domain/model';
import { useSystemActions } from '../../hooks/useSystemActions';
import { TextButton } from '../ui/Button';

export function WebsiteButton({ club: { name, websiteUrl } }: { club: Club }) {
  const { t } = useTranslation();
  const { openWebsite } = useSystemActions();
  if (!websiteUrl) return null;
  return (
    <View style={styles.container}>
      <TextButton
        label={t('stadium.website')}
        accessibilityLabel={t('match.openWebsite', { club: name })}
        trailingIcon="open-outline"
        onPress={() => openWebsite(websiteUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: 10 } });
