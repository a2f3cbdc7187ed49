import { FlatList, StyleSheet, View } from 'react-native';
import { contentStyle, spacing } from '../theme';
import SectionHeading from './SectionHeading';

/**
 * A virtualized list of sorted `records`, with a heading wherever `getGroupTitle(record)` changes.
 * Other props go to the FlatList.
 */
export default function GroupedList({
  records,
  getGroupTitle,
  renderRecord,
  contentContainerStyle,
  ...listProps
}) {
  function renderItem({ item, index }) {
    const title = getGroupTitle(item);
    const isFirstInGroup = index === 0 || title !== getGroupTitle(records[index - 1]);
    return (
      <View style={styles.item}>
        {isFirstInGroup && <SectionHeading title={title} />}
        {renderRecord(item)}
      </View>
    );
  }

  return (
    <FlatList
      data={records}
      renderItem={renderItem}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentStyle },
  item: { gap: spacing.gap },
});
