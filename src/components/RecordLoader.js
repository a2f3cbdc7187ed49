import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useFocusQuery from '../hooks/useFocusQuery';
import QueryStatus from './QueryStatus';
import Screen from './Screen';

/**
 * Renders `renderRecord(record)` once the memoized `load(serviceContext)` resolves, and a screen
 * named `title` until then. Goes back when `load` resolves with null, for a deleted record.
 */
export default function RecordLoader({ title, load, renderRecord }) {
  const navigation = useNavigation();
  const { data: record, hasLoadFailed, reload } = useFocusQuery(load);

  useEffect(() => {
    if (record === null) navigation.goBack();
  }, [record, navigation]);

  if (record) return renderRecord(record);
  return (
    <Screen title={title}>
      <QueryStatus hasLoadFailed={hasLoadFailed} onRetry={reload} />
    </Screen>
  );
}
