import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMethod, getProcessMinutes } from '../../domain/processSchedule';
import { getPackTables } from '../../domain/recipeTables';
import useFormatters from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';
import JarArtwork from '../artwork/JarArtwork';
import Card from '../Card';
import FigureRow from '../FigureRow';
import { METHOD_TONES } from '../MethodBadge';
import LowAcidBanner from './LowAcidBanner';
import { getPackLabelKey } from './packLabel';
import PressureAnswer from './PressureAnswer';
import RecipeBadges from './RecipeBadges';

/** Shows every pack and jar size at once, so that no hidden default can be misread. */
export default function AnswerCard({ recipe, altitudeFt, gauge, dialErrorPsi }) {
  const { t } = useTranslation();
  const { formatJarSize } = useFormatters();
  const method = getMethod(recipe);
  const tables = getPackTables(recipe);
  // The pressure is the same for every pack and jar size.
  const [{ pack, jarSizes }] = tables;

  return (
    <Card stripeColor={METHOD_TONES[method]}>
      <View style={styles.heading}>
        <JarArtwork artwork={recipe.artwork} size={44} />
        <View style={styles.badges}>
          <RecipeBadges recipe={recipe} />
        </View>
      </View>
      {tables.map((table) => (
        <View key={table.pack}>
          <AppText variant="detailStrong" color="primary">
            {t(getPackLabelKey(table))}
          </AppText>
          <FigureRow
            variant={table.jarSizes.length > 2 ? 'figure' : 'result'}
            figures={table.jarSizes.map((jarSize) => ({
              label: formatJarSize(jarSize),
              quantity: {
                amount: getProcessMinutes({ recipe, pack: table.pack, jarSize, altitudeFt }),
                unit: 'min',
              },
            }))}
          />
        </View>
      ))}
      {method === 'pressure' && (
        <PressureAnswer
          lookup={{ recipe, pack, jarSize: jarSizes[0], altitudeFt, gauge, dialErrorPsi }}
        />
      )}
      <LowAcidBanner recipe={recipe} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  badges: { flex: 1 },
});
