import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import FigureRow from '../FigureRow';
import MethodBadge from '../MethodBadge';

/** The process that `batch` recorded. Nothing is looked up, so a later table cannot change it. */
export default function BatchProcessCard({ batch }) {
  const { t } = useTranslation();
  const { formatAltitude, formatMinutes, formatNumber, formatPressure } = useFormatters();
  const { method, processMinutes, psi, gauge, pack, altitudeFt, restartCount } = batch;
  const gaugeName = gauge ? t(`common.gauge.${gauge}`) : t('batch.process.unknownGauge');
  const figures = [
    processMinutes && { label: t('common.processingTime'), value: formatMinutes(processMinutes) },
    psi && { label: gaugeName, value: formatPressure(psi) },
  ].filter(Boolean);

  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="cardTitle">
          {t('batch.process.title')}
        </AppText>
        {method && <MethodBadge method={method} />}
      </View>
      {figures.length > 0 ? (
        <FigureRow figures={figures} />
      ) : (
        <AppText color="secondaryText">{t('batch.process.none')}</AppText>
      )}
      {pack && <DetailRow label={t('common.pack.label')} value={t(`common.pack.${pack}`)} />}
      {Number.isFinite(altitudeFt) && (
        <DetailRow label={t('batch.process.altitude')} value={formatAltitude(altitudeFt)} />
      )}
      {restartCount > 0 && (
        <DetailRow label={t('batch.process.restarts')} value={formatNumber(restartCount)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
