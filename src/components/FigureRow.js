import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Figure from './Figure';
import QuantityFigure from './QuantityFigure';

/** Figures side by side, wrapped as needed. Each is `{ label, quantity }` or `{ label, value }`. */
export default function FigureRow({ figures, variant = 'headline' }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, quantity, value }) => (
        <View key={label} style={styles.figure}>
          {quantity ? (
            <QuantityFigure variant={variant} quantity={quantity} caption={label} />
          ) : (
            <Figure variant={variant} caption={label}>
              {value}
            </Figure>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
