import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import FigureRow from '../FigureRow';

export default function YearTotalsCard({ batchCount, jarCount, sealedPercent }) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  const figures = [
    { label: t('journal.totals.batches'), value: formatNumber(batchCount) },
    { label: t('journal.totals.jars'), value: formatNumber(jarCount) },
    sealedPercent !== null && {
      label: t('journal.totals.sealed'),
      value: formatQuantity({ amount: sealedPercent, unit: 'percent' }),
    },
  ];

  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="detailStrong" color="primary">
        {t('journal.totals.title')}
      </AppText>
      <FigureRow figures={figures.filter(Boolean)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
});
