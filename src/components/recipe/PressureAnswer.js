import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAUGES } from '../../domain/gauges';
import { getProcessSchedule } from '../../domain/processSchedule';
import { spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import GaugeArtwork from '../artwork/GaugeArtwork';
import Banner from '../Banner';
import QuantityFigure from '../QuantityFigure';
import DialNotes from './DialNotes';

function GaugePressure({ lookup, isCompact }) {
  const { t } = useTranslation();
  const { psi, errorCode } = getProcessSchedule(lookup);
  const gaugeName = t(`common.gauge.${lookup.gauge}`);
  if (errorCode) {
    return (
      <View style={styles.refusal}>
        <Banner tone="danger" title={gaugeName} message={t(`scheduleErrors.${errorCode}`)} />
      </View>
    );
  }
  return (
    <View style={styles.gauge}>
      <QuantityFigure
        variant={isCompact ? 'figure' : 'result'}
        quantity={{ amount: psi, unit: 'psi' }}
        caption={gaugeName}
      />
      <GaugeArtwork gauge={lookup.gauge} size={isCompact ? 40 : 60} />
    </View>
  );
}

/** The pressure for `lookup.gauge`, or for both gauges until the user has chosen one. */
export default function PressureAnswer({ lookup }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gauges = lookup.gauge ? [lookup.gauge] : GAUGES;
  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <View style={styles.gauges}>
        {gauges.map((gauge) => (
          <GaugePressure key={gauge} lookup={{ ...lookup, gauge }} isCompact={!lookup.gauge} />
        ))}
      </View>
      <DialNotes lookup={{ ...lookup, gauge: gauges[0] }} />
      {!lookup.gauge && <AppText variant="label">{t('recipeDetail.bothGauges')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small, paddingTop: spacing.gap, borderTopWidth: 1 },
  gauges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  gauge: { flexGrow: 1, flexBasis: 140, flexDirection: 'row', gap: spacing.small },
  refusal: { flexBasis: '100%' },
});
