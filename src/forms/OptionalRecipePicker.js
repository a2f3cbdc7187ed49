import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../components/IconButton';
import RecipePicker from './RecipePicker';

/** A RecipePicker with a button that sets `value` back to null. */
export default function OptionalRecipePicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <RecipePicker value={value} onChange={onChange} />
      </View>
      {value !== null && (
        <IconButton
          icon="close-circle"
          label={t('pastBatch.clearRecipe')}
          color="secondaryText"
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  picker: { flex: 1 },
});
