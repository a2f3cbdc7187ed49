import { StyleSheet, View } from 'react-native';
import useFormatters from '../hooks/useFormatters';
import AppText from './AppText';

/** A whole-number quantity in large type, with its unit in small type and a caption below. */
export default function QuantityFigure({ quantity, caption, variant = 'result', style }) {
  const { formatNumber, formatQuantity, formatQuantityParts } = useFormatters();
  const { text, metricText } = formatQuantityParts(quantity);
  const numberText = formatNumber(quantity.amount);
  // The unit precedes the number in some languages.
  const [prefix, suffix] = text.split(numberText);

  return (
    <View
      accessible
      role="group"
      aria-label={`${caption}: ${formatQuantity(quantity)}`}
      style={[styles.figure, style]}
    >
      <AppText variant={variant}>
        <AppText variant="bodyStrong" style={styles.unit}>
          {prefix}
        </AppText>
        {numberText}
        <AppText variant="bodyStrong" style={styles.unit}>
          {suffix}
        </AppText>
      </AppText>
      {metricText && <AppText variant="detailStrong">{metricText}</AppText>}
      <AppText variant="detail" color="secondaryText">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  // A nested line height would replace the number's on Android and clip it.
  unit: { lineHeight: undefined },
});
