import { StyleSheet, View } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';

/** Shows the lot too, which tells apart two loads of one food that cool side by side. */
export default function BatchHeading({ batch }) {
  const { formatJarCount, formatLot, joinDetails } = useFormatters();
  return (
    <View style={styles.row}>
      <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
        {joinDetails([batch.name, formatJarCount(batch.jarCount, batch.jarSize)])}
      </AppText>
      {batch.lot !== '' && <Badge label={formatLot(batch.lot)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  title: { flexShrink: 1 },
});
