import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View, type TextInput } from 'react-native';
import { TextButton } from '../../components/ui/Button';
import { OfflineNotice } from '../../components/ui/Notice';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StatusView } from '../../components/ui/StatusView';
import { TextField } from '../../components/ui/TextField';
import { spacing } from '../../config/theme';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '../../domain/search';
import { useRecentSearches } from '../../hooks/useRecentSearches';
import { useSearch } from '../../hooks/useSearch';
import { RecentSearches } from './RecentSearches';
import { SearchResultGroups } from './SearchResultGroups';

export function SearchScreen() {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const { outcome, isOffline, isFetching, refetch } = useSearch(text);
  const { addSearch } = useRecentSearches();
  const query = text.trim();
  const isEmpty = text === '';

  // Returning from a result keeps the results, which the keyboard would cover.
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) inputRef.current?.focus();
    }, [isEmpty]),
  );

  function recordSearch(): void {
    Keyboard.dismiss();
    if (query.length >= MIN_QUERY_LENGTH) addSearch(query);
  }

  function renderBody() {
    if (query === '') return <RecentSearches onSelect={setText} />;
    if (query.length < MIN_QUERY_LENGTH) {
      return <StatusView icon="search" message={t('search.tooShort')} isCompact />;
    }
    if (!outcome) return <SkeletonRows layout="icon" rowCount={4} />;
    return (
      <>
        {isOffline && (
          <OfflineNotice
            message={t('search.offline')}
            action={
              <TextButton label={t('common.retry')} color="text" onPress={() => void refetch()} />
            }
          />
        )}
        <SearchResultGroups
          outcome={outcome}
          isOffline={isOffline}
          onOpen={recordSearch}
          onFinish={() => setText('')}
        />
      </>
    );
  }

  return (
    <Screen>
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          role="searchbox"
          icon="search"
          accessibilityLabel={t('tabs.Search')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={recordSearch}
          maxLength={MAX_QUERY_LENGTH}
          enterKeyHint="search"
          isBusy={isFetching}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollContent isAboveBar>{renderBody()}</ScrollContent>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  field: { paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: spacing.md },
});
