import { StyleSheet } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import useSealStatus from '../../hooks/useSealStatus';
import { spacing } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import JarSummary from '../JarSummary';
import BatchBadges from './BatchBadges';

export default function BatchRow({ batch, onPress }) {
  const { formatJarCount, formatLot, formatMonthDay, joinDetails } = useFormatters();
  const sealStatus = useSealStatus(batch);
  const details = [
    formatMonthDay(batch.date),
    formatJarCount(batch.jarCount, batch.jarSize),
    batch.lot && formatLot(batch.lot),
  ];

  return (
    <Card stripeColor={sealStatus.tone} style={styles.card} onPress={onPress}>
      <JarSummary
        recipeId={batch.recipeId}
        title={batch.name}
        detail={joinDetails(details)}
        style={styles.summary}
      >
        <BatchBadges sealStatus={sealStatus} origin={batch.origin} />
      </JarSummary>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: spacing.gap,
  },
  summary: { flex: 1 },
});
