import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

/** Large values above their labels. `figures` is `[{ label, value }]`. */
export default function FigureRow({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="headline">{value}</AppText>
          <AppText variant="detail" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
