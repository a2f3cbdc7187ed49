import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import JarArtwork from '../../components/artwork/JarArtwork';
import Button from '../../components/Button';
import CheckboxRow from '../../components/CheckboxRow';
import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/GroupedList';
import ModalScreen from '../../components/ModalScreen';
import NoMatchState from '../../components/NoMatchState';
import QueryStatus from '../../components/QueryStatus';
import SearchField from '../../components/SearchField';
import { getRecipe } from '../../content';
import useBatchSummary from '../../hooks/useBatchSummary';
import useFormatters from '../../hooks/useFormatters';
import usePagedQuery from '../../hooks/usePagedQuery';
import { loadJournalPage } from '../../services/journal';

/** A searchable, paged list of all batches. `onClose` receives the ids of the ticked ones. */
export default function BatchPicker({ initialBatchIds, onClose }) {
  const { t } = useTranslation();
  const { formatLot, formatMonth } = useFormatters();
  const formatBatchSummary = useBatchSummary();
  const [batchIds, setBatchIds] = useState(initialBatchIds);
  const [query, setQuery] = useState('');
  const loadPage = useCallback(
    async (serviceContext, limit) => ({
      ...(await loadJournalPage(serviceContext, { query, limit })),
      query: query.trim(),
    }),
    [query],
  );
  const { data: page, hasLoadFailed, reload, loadMore } = usePagedQuery(loadPage);

  const renderBatch = (batch) => (
    <CheckboxRow
      label={batch.name}
      detail={[formatBatchSummary(batch), batch.lot && formatLot(batch.lot)]
        .filter(Boolean)
        .join('\n')}
      artwork={<JarArtwork artwork={getRecipe(batch.recipeId)?.artwork} size={52} />}
      isChecked={batchIds.includes(batch.id)}
      onChange={(isChecked) =>
        setBatchIds(isChecked ? [...batchIds, batch.id] : batchIds.filter((id) => id !== batch.id))
      }
    />
  );

  return (
    <ModalScreen
      title={t('labels.chooseBatches')}
      headerContent={
        <SearchField label={t('journal.search')} value={query} onChangeText={setQuery} />
      }
      actionBar={<Button label={t('common.done')} onPress={() => onClose(batchIds)} />}
      isScrollable={false}
      onClose={() => onClose(batchIds)}
    >
      {page ? (
        <GroupedList
          key={page.query}
          records={page.batches}
          getGroupTitle={(batch) => formatMonth(batch.date)}
          renderRecord={renderBatch}
          ListEmptyComponent={
            page.query ? <NoMatchState /> : <EmptyState title={t('journal.emptyTitle')} />
          }
          onEndReached={loadMore}
        />
      ) : (
        <QueryStatus hasLoadFailed={hasLoadFailed} onRetry={reload} />
      )}
    </ModalScreen>
  );
}
