import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import JarSummary from '../../components/JarSummary';
import NumberStepper from '../../components/NumberStepper';
import { MAX_JAR_COUNT } from '../../domain/limits';
import useBatchSummary from '../../hooks/useBatchSummary';

// Enough for the lid and the side of every jar.
const MAX_COPY_COUNT = 2 * MAX_JAR_COUNT;

export default function LabelCopiesCard({ batch, onChange }) {
  const { t } = useTranslation();
  const formatBatchSummary = useBatchSummary();
  return (
    <Card style={styles.card}>
      <JarSummary
        recipeId={batch.recipeId}
        artworkSize={48}
        title={batch.name}
        detail={formatBatchSummary(batch)}
        style={styles.summary}
      />
      <NumberStepper
        label={t('labels.copiesOf', { name: batch.name })}
        isLabelHidden
        value={batch.copyCount}
        min={1}
        max={MAX_COPY_COUNT}
        style={styles.stepper}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: { flexGrow: 10, flexBasis: 200 },
  stepper: { flexGrow: 1 },
});
