import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import GroupedList from '../components/GroupedList';
import IconButton from '../components/IconButton';
import BatchRow from '../components/journal/BatchRow';
import YearTotalsCard from '../components/journal/YearTotalsCard';
import NoMatchState from '../components/NoMatchState';
import QueryStatus from '../components/QueryStatus';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import useFormatters from '../hooks/useFormatters';
import usePagedQuery from '../hooks/usePagedQuery';
import { loadJournalPage, loadYearTotals } from '../services/journal';

export default function JournalScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [query, setQuery] = useState('');
  const loadPage = useCallback(
    async (serviceContext, limit) => ({
      ...(await loadJournalPage(serviceContext, { query, limit })),
      yearTotals: await loadYearTotals(serviceContext),
      query: query.trim(),
    }),
    [query],
  );
  const { data: page, hasLoadFailed, reload, loadMore } = usePagedQuery(loadPage);

  const getGroupTitle = useCallback((batch) => formatMonth(batch.date), [formatMonth]);
  const renderBatch = useCallback(
    (batch) => (
      <BatchRow
        batch={batch}
        onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
      />
    ),
    [navigation],
  );

  const headerAction = (
    <>
      {page?.batches.length > 0 && (
        <IconButton
          icon="print-outline"
          label={t('journal.printLabels')}
          color="onHeader"
          onPress={() => navigation.navigate('Labels')}
        />
      )}
      <IconButton
        icon="download-outline"
        label={t('journal.import')}
        color="onHeader"
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
  const emptyJournal = (
    <EmptyState title={t('journal.emptyTitle')} message={t('journal.emptyBody')}>
      <Button label={t('journal.browseRecipes')} onPress={() => navigation.navigate('Recipes')} />
    </EmptyState>
  );
  const hasYearTotals = page?.yearTotals.batchCount > 0 && page.query === '';

  return (
    <Screen
      title={t('journal.title')}
      headerAction={headerAction}
      headerContent={
        <SearchField label={t('journal.search')} value={query} onChangeText={setQuery} />
      }
      actionBar={
        <Button
          variant="secondary"
          icon="add"
          label={t('journal.addPastBatch')}
          onPress={() => navigation.navigate('PastBatch')}
        />
      }
      isScrollable={false}
    >
      {page ? (
        <GroupedList
          key={page.query}
          records={page.batches}
          getGroupTitle={getGroupTitle}
          renderRecord={renderBatch}
          ListHeaderComponent={hasYearTotals ? <YearTotalsCard {...page.yearTotals} /> : null}
          ListEmptyComponent={page.query ? <NoMatchState /> : emptyJournal}
          onEndReached={loadMore}
        />
      ) : (
        <QueryStatus hasLoadFailed={hasLoadFailed} onRetry={reload} />
      )}
    </Screen>
  );
}
