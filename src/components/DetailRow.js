import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

/** A label and its value on one line, or on two when they do not fit. */
export default function DetailRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyMedium" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
  text: { flexShrink: 1 },
});
