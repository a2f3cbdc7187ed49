import { StyleSheet } from 'react-native';
import useFormatters from '../hooks/useFormatters';
import AppText from './AppText';
import Figure from './Figure';

/** The Figure of a whole-number quantity, with its unit in small type. */
export default function QuantityFigure({ quantity, caption, variant = 'result' }) {
  const { formatNumber, formatQuantity, formatQuantityParts } = useFormatters();
  const { text, metricText } = formatQuantityParts(quantity);
  const numberText = formatNumber(quantity.amount);
  // The unit precedes the number in some languages.
  const [prefix, suffix] = text.split(numberText);

  return (
    <Figure
      role="group"
      aria-label={`${caption}: ${formatQuantity(quantity)}`}
      variant={variant}
      metricText={metricText}
      caption={caption}
    >
      <AppText variant="bodyStrong" style={styles.unit}>
        {prefix}
      </AppText>
      {numberText}
      <AppText variant="bodyStrong" style={styles.unit}>
        {suffix}
      </AppText>
    </Figure>
  );
}

const styles = StyleSheet.create({
  // A nested line height would replace the number's on Android and clip it.
  unit: { lineHeight: undefined },
});
