import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import useFormatters from '../hooks/useFormatters';
import { radii, spacing, useTheme } from '../theme';
import AppText from './AppText';

/** Numbers each child, starting at 1. */
export default function NumberedList({ children }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <View role="list" style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} role="listitem" style={styles.item}>
          <View style={[styles.number, { backgroundColor: colors.successSurface }]}>
            <AppText variant="detailStrong" color="successText" isCentered>
              {formatNumber(index + 1)}
            </AppText>
          </View>
          <View style={styles.content}>{child}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gap },
  number: { minWidth: 28, minHeight: 28, justifyContent: 'center', borderRadius: radii.pill },
  content: { flex: 1 },
});
