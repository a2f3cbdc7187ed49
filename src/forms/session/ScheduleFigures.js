import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../components/Card';
import QuantityFigure from '../../components/QuantityFigure';
import { getWaterCover } from '../../domain/session/preparation';
import useFormatters from '../../hooks/useFormatters';
import { spacing } from '../../theme';

const MIN_CARD_WIDTH = 130;

/** What to hold, and for how long. Renders nothing until the session's schedule is known. */
export default function ScheduleFigures({ session }) {
  const { t } = useTranslation();
  const { formatJarCount } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { gauge, jarCount, jarSize, method, pack, processMinutes, psi } = session;
  if (processMinutes === null) {
    return null;
  }
  const cardStyle = [styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }];
  const conditionFigure =
    method === 'pressure'
      ? { quantity: { amount: psi, unit: 'psi' }, caption: t(`common.gauge.${gauge}`) }
      : { quantity: getWaterCover(processMinutes), caption: t('session.boil.waterCover') };

  return (
    <View style={styles.row}>
      <Card style={cardStyle}>
        <QuantityFigure variant="figure" {...conditionFigure} />
      </Card>
      <Card style={cardStyle}>
        <QuantityFigure
          variant="figure"
          quantity={{ amount: processMinutes, unit: 'min' }}
          caption={t(`session.load.${pack}`, { jars: formatJarCount(jarCount, jarSize) })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  card: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.gap },
});
