import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMethod, getProcessMinutes, getProcessSchedule } from '../../domain/processSchedule';
import useAnnouncement from '../../hooks/useAnnouncement';
import useFormatters from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Banner from '../Banner';
import Card from '../Card';
import FigureRow from '../FigureRow';
import { METHOD_TONES } from '../MethodBadge';
import QuantityFigure from '../QuantityFigure';
import DialNotes from '../recipe/DialNotes';
import LowAcidBanner from '../recipe/LowAcidBanner';
import PressureAnswer from '../recipe/PressureAnswer';
import RecipeBadges from '../recipe/RecipeBadges';
import BracketChart from './BracketChart';

function Schedule({ lookup, schedule, unit }) {
  const { t } = useTranslation();
  const { formatAltitude, formatAltitudeRange, formatMinutes, formatPressure } = useFormatters();
  const { method, processMinutes, psi, bracket } = schedule;
  const gaugeName = psi && t(`common.gauge.${lookup.gauge}`);
  const figures = [
    { label: t('common.processingTime'), quantity: { amount: processMinutes, unit: 'min' } },
    psi && { label: gaugeName, quantity: { amount: psi, unit: 'psi' } },
  ];
  const spokenParts = [
    t(`common.method.${method}`),
    formatMinutes(processMinutes),
    psi && formatPressure(psi),
    gaugeName,
  ];
  useAnnouncement(spokenParts.filter(Boolean).join(', '));

  return (
    <>
      <FigureRow variant="result" figures={figures.filter(Boolean)} />
      <BracketChart lookup={lookup} activeBracket={bracket} unit={unit} />
      <AppText variant="detail">
        {t('calculator.bracket', {
          altitude: formatAltitude(lookup.altitudeFt),
          bracket: formatAltitudeRange(bracket),
        })}
      </AppText>
      <DialNotes lookup={lookup} />
    </>
  );
}

function Result({ lookup, unit }) {
  const { t } = useTranslation();
  const schedule = getProcessSchedule(lookup);

  switch (schedule.errorCode) {
    case undefined:
      return <Schedule lookup={lookup} schedule={schedule} unit={unit} />;
    case 'gaugeRequired':
      return (
        <>
          <QuantityFigure
            quantity={{ amount: getProcessMinutes(lookup), unit: 'min' }}
            caption={t('common.processingTime')}
          />
          <PressureAnswer lookup={lookup} />
        </>
      );
    // The altitude field names the cause.
    case 'altitudeOutOfRange':
      return (
        <AppText variant="bodyMedium" color="secondaryText" isCentered>
          {t('calculator.needsAltitude')}
        </AppText>
      );
    default:
      return (
        <Banner tone="danger" message={t(`scheduleErrors.${schedule.errorCode}`)} isAnnounced />
      );
  }
}

/** `lookup` is the argument of `getProcessSchedule`. */
export default function ResultCard({ lookup, unit }) {
  const { t } = useTranslation();
  return (
    <Card
      testID="calculator-result"
      stripeColor={METHOD_TONES[getMethod(lookup.recipe)]}
      style={styles.card}
    >
      <RecipeBadges recipe={lookup.recipe}>
        {/* The fields of these two can be off screen. */}
        <Badge label={t(`common.jarSize.${lookup.jarSize}`)} />
        <Badge label={t(`common.pack.${lookup.pack}`)} />
      </RecipeBadges>
      <View style={styles.result}>
        <Result lookup={lookup} unit={unit} />
      </View>
      <LowAcidBanner recipe={lookup.recipe} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  // The minimum height keeps the altitude field still while its text is briefly invalid.
  result: { minHeight: 185, justifyContent: 'center', gap: spacing.small },
});
