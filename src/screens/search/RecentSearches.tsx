import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { StatusView } from '../../components/ui/StatusView';
import { useRecentSearches } from '../../hooks/useRecentSearches';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const { t } = useTranslation();
  const { searches, removeSearch, clearSearches } = useRecentSearches();

  if (searches.length === 0) {
    return (
      <View style={styles.aboveKeyboard}>
        <StatusView
          icon="compass-outline"
          title={t('search.introTitle')}
          message={t('search.introMessage')}
        />
      </View>
    );
  }
  return (
    <Section
      title={t('search.recent')}
      action={
        <TextButton
          label={t('common.clear')}
          accessibilityLabel={t('search.clearRecent')}
          onPress={clearSearches}
        />
      }
    >
      <RowGroup>
        {searches.map(({ id, query }) => (
          <ListRow
            key={id}
            leading={<Icon name="time-outline" />}
            title={query}
            onPress={() => onSelect(query)}
            actions={
              <IconButton
                icon="close"
                accessibilityLabel={t('search.removeRecent', { query })}
                onPress={() => removeSearch(id)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ aboveKeyboard: { minHeight: 300 } });
