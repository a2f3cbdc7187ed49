import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import QuantityFigure from '../../components/QuantityFigure';
import useFormatters from '../../hooks/useFormatters';
import { spacing } from '../../theme';

/** The session's pressure and processing time. Renders nothing until the schedule is known. */
export default function ScheduleFigures({ session }) {
  const { t } = useTranslation();
  const { formatJarCount } = useFormatters();
  if (session.processMinutes === null) {
    return null;
  }
  const jars = formatJarCount(session.jarCount, session.jarSize);

  return (
    <View style={styles.row}>
      {session.psi !== null && (
        <Card style={styles.card}>
          <QuantityFigure
            variant="figure"
            quantity={{ amount: session.psi, unit: 'psi' }}
            caption={t(`common.gauge.${session.gauge}`)}
          />
        </Card>
      )}
      <Card style={styles.card}>
        <QuantityFigure
          variant="figure"
          quantity={{ amount: session.processMinutes, unit: 'min' }}
          caption={t(`session.load.${session.pack}`, { jars })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  card: { flexGrow: 1, flexBasis: 130, paddingVertical: spacing.gap },
});
