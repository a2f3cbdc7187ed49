import { useNavigation } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import GroupedList from '../components/GroupedList';
import NoMatchState from '../components/NoMatchState';
import InspectionAdvice from '../components/pantry/InspectionAdvice';
import PantryRow from '../components/pantry/PantryRow';
import UndoBar from '../components/pantry/UndoBar';
import QueryStatus from '../components/QueryStatus';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import Tabs from '../components/Tabs';
import { REMINDER_LEAD_DAYS } from '../domain/bestBy';
import useClockValue from '../hooks/useClockValue';
import useFormatters from '../hooks/useFormatters';
import usePagedQuery from '../hooks/usePagedQuery';
import { loadPantryPage, PANTRY_FILTERS } from '../services/pantry';
import { spacing } from '../theme';

function EmptyFilterState({ filter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormatters();
  const time = formatQuantity({ amount: REMINDER_LEAD_DAYS, unit: 'day' });
  return (
    <EmptyState
      title={t(`pantry.emptyTitle.${filter}`)}
      message={t(`pantry.emptyBody.${filter}`, { time })}
    >
      {filter === 'onShelf' && (
        <>
          <Button
            label={t('journal.browseRecipes')}
            onPress={() => navigation.navigate('Recipes')}
          />
          <Button
            variant="text"
            label={t('journal.addPastBatch')}
            onPress={() => navigation.navigate('PastBatch')}
          />
        </>
      )}
    </EmptyState>
  );
}

function PantryFooter({ jarCount }) {
  const { t } = useTranslation();
  const { formatJarCount } = useFormatters();
  if (jarCount === 0) return null;
  return (
    <View style={styles.footer}>
      <AppText variant="label" color="secondaryText" isCentered>
        {t('pantry.total', { jars: formatJarCount(jarCount) })}
      </AppText>
      <InspectionAdvice />
    </View>
  );
}

export default function PantryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'onShelf';
  const [query, setQuery] = useState('');
  const todayMs = useClockValue((nowMs) => startOfDay(nowMs).getTime());
  const loadPage = useCallback(
    async (serviceContext, limit) => ({
      ...(await loadPantryPage(serviceContext, { filter, query, limit })),
      filter,
      query: query.trim(),
    }),
    [filter, query],
  );
  const { data: page, hasLoadFailed, reload, loadMore } = usePagedQuery(loadPage);
  // One entry per "Use one", the latest first: the item with its count after that use.
  const [undoStack, setUndoStack] = useState([]);

  const getGroupTitle = useCallback(({ location }) => location || t('pantry.noLocation'), [t]);
  const renderPantryItem = useCallback(
    (pantryItem) => (
      <PantryRow
        pantryItem={pantryItem}
        nowMs={todayMs}
        onPress={() => {
          // The count can be corrected there, after which an undo would be wrong.
          setUndoStack([]);
          navigation.navigate('PantryItem', { pantryItemId: pantryItem.id });
        }}
        onJarUsed={(usedItem) => setUndoStack((stack) => [usedItem, ...stack])}
      />
    ),
    [navigation, todayMs],
  );

  const searchLabel = page?.jarsLeftCount
    ? t('pantry.searchJars', { count: page.jarsLeftCount })
    : t('pantry.search');
  const [lastUsedItem] = undoStack;
  const actionBar = lastUsedItem && (
    <UndoBar
      pantryItem={lastUsedItem}
      onUndone={() => setUndoStack((stack) => stack.filter((item) => item !== lastUsedItem))}
      onClose={() => setUndoStack([])}
    />
  );

  return (
    <Screen
      title={t('pantry.title')}
      headerContent={<SearchField label={searchLabel} value={query} onChangeText={setQuery} />}
      actionBar={actionBar}
      isScrollable={false}
    >
      <Tabs
        options={PANTRY_FILTERS.map((value) => ({ value, label: t(`pantry.filters.${value}`) }))}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
      {page ? (
        <GroupedList
          key={`${page.filter} ${page.query}`}
          records={page.pantryItems}
          getGroupTitle={getGroupTitle}
          renderRecord={renderPantryItem}
          ListEmptyComponent={
            page.query ? <NoMatchState /> : <EmptyFilterState filter={page.filter} />
          }
          ListFooterComponent={<PantryFooter jarCount={page.matchingJarCount} />}
          contentContainerStyle={styles.list}
          onEndReached={loadMore}
        />
      ) : (
        <QueryStatus hasLoadFailed={hasLoadFailed} onRetry={reload} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.tiny },
  footer: { gap: spacing.gap },
});
