import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { contentStyle, spacing } from '../theme';
import SectionHeading from './SectionHeading';

function GroupedRow({ record, previousRecord, getGroupTitle, renderRecord }) {
  const title = getGroupTitle(record);
  const isFirstInGroup = !previousRecord || title !== getGroupTitle(previousRecord);
  return (
    <View style={styles.item}>
      {isFirstInGroup && <SectionHeading title={title} />}
      {renderRecord(record)}
    </View>
  );
}

// Each reload creates new record objects, so records are compared by value.
function areRowPropsEqual(previous, next) {
  const serializeRecords = (props) => JSON.stringify([props.previousRecord, props.record]);
  return (
    previous.getGroupTitle === next.getGroupTitle &&
    previous.renderRecord === next.renderRecord &&
    serializeRecords(previous) === serializeRecords(next)
  );
}

const MemoizedRow = memo(GroupedRow, areRowPropsEqual);

/**
 * A virtualized list of sorted `records`, with a heading wherever `getGroupTitle(record)` changes.
 * With both callbacks memoized, unchanged rows do not render again. Other props go to the FlatList.
 */
export default function GroupedList({
  records,
  getGroupTitle,
  renderRecord,
  contentContainerStyle,
  ...listProps
}) {
  const renderItem = ({ item, index }) => (
    <MemoizedRow
      record={item}
      previousRecord={records[index - 1]}
      getGroupTitle={getGroupTitle}
      renderRecord={renderRecord}
    />
  );

  return (
    <FlatList
      data={records}
      renderItem={renderItem}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      ListHeaderComponentStyle={styles.header}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // FlatList estimates offsets from row heights, so the space between rows is part of each row.
  content: { ...contentStyle, gap: 0 },
  header: { paddingBottom: spacing.gap },
  item: { gap: spacing.gap, paddingBottom: spacing.gap },
});
