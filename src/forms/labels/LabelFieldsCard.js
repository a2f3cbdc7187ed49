import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Field from '../../components/Field';
import LabelPreview from '../../components/labels/LabelPreview';
import { radii, spacing, useTheme } from '../../theme';

const FIELD_LABEL_KEYS = {
  name: 'pastBatch.name',
  date: 'pastBatch.date',
  bestBy: 'pantry.item.bestBy',
  lot: 'batch.lot',
};
const SAMPLE_WIDTH = 240;
const SAMPLE_HEIGHT = 200;

/** An enlarged label of `printJob`, and a toggle for each boolean in `fields`. */
export default function LabelFieldsCard({ printJob, fields, error, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { labels, sheetLayout } = printJob;
  const { labelWidth, labelHeight, isRound } = sheetLayout;
  const scale = Math.min(SAMPLE_WIDTH / labelWidth, SAMPLE_HEIGHT / labelHeight);
  const paperStyle = {
    backgroundColor: colors.paper,
    borderRadius: isRound ? radii.pill : radii.badge,
  };

  return (
    <Card isFlush>
      <View style={[styles.sample, { backgroundColor: colors.muted }]}>
        <View accessible style={paperStyle}>
          <LabelPreview label={labels[0]} sheetLayout={sheetLayout} scale={scale} />
        </View>
      </View>
      <Field label={t('labels.fields')} error={error} style={styles.field}>
        <View style={styles.chips}>
          {Object.entries(FIELD_LABEL_KEYS).map(([fieldName, labelKey]) => (
            <Chip
              key={fieldName}
              label={t(labelKey)}
              isSelected={fields[fieldName]}
              onPress={() => onChange({ ...fields, [fieldName]: !fields[fieldName] })}
            />
          ))}
        </View>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  sample: { alignItems: 'center', padding: spacing.gutter },
  field: { padding: spacing.gutter, gap: spacing.small },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
