import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import ContentText from '../components/ContentText';
import NoMatchState from '../components/NoMatchState';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import TitledCard from '../components/TitledCard';
import { glossaryTerms } from '../content';
import { matchesSearchQuery } from '../domain/searchText';
import useFormatters from '../hooks/useFormatters';
import { contentStyle, spacing } from '../theme';

export default function GlossaryScreen() {
  const { t } = useTranslation();
  const { compareText } = useFormatters();
  const [query, setQuery] = useState('');
  const terms = glossaryTerms
    .filter((term) => matchesSearchQuery(t(term.name), query))
    .sort((first, second) => compareText(t(first.name), t(second.name)));

  return (
    <Screen
      title={t('home.glossary')}
      headerContent={
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      }
      isScrollable={false}
    >
      <FlatList
        tabIndex={0}
        data={terms}
        renderItem={({ item }) => (
          <TitledCard title={t(item.name)} stripeColor="success" style={styles.card}>
            <ContentText text={item.definition} />
          </TitledCard>
        )}
        ListEmptyComponent={<NoMatchState />}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
});
