import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import JarArtwork from '../components/artwork/JarArtwork';
import Card from '../components/Card';
import NumberStepper from '../components/NumberStepper';
import { getRecipe } from '../content';
import { MAX_JAR_COUNT } from '../domain/limits';
import useFormatters from '../hooks/useFormatters';

// Scaled with the font, so that enlarged text moves the stepper below the jar.
const MIN_STEPPER_WIDTH = 180;

export default function JarsLeftField({ pantryItem, value, onChange }) {
  const { t } = useTranslation();
  const { formatJarCount } = useFormatters();
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <JarArtwork
        artwork={getRecipe(pantryItem.recipeId)?.artwork}
        isEmpty={value === 0}
        size={80}
      />
      <NumberStepper
        label={t('pantry.item.jarsLeft')}
        value={value}
        valueText={formatJarCount(value, pantryItem.jarSize)}
        min={0}
        max={MAX_JAR_COUNT}
        style={[styles.stepper, { flexBasis: MIN_STEPPER_WIDTH * fontScale }]}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  stepper: { flexGrow: 1, flexShrink: 1 },
});
