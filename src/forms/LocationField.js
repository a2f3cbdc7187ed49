import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../components/Chip';
import TextField from '../components/TextField';
import { MAX_LOCATION_LENGTH } from '../domain/limits';
import { normalizeSearchText } from '../domain/searchText';
import useFocusQuery from '../hooks/useFocusQuery';
import { loadLocations } from '../services/pantry';
import { spacing } from '../theme';
import { createLengthRule } from './lengthRule';

/** The `location` field of a react-hook-form, typed or chosen from those already in use. */
export default function LocationField({ control }) {
  const { t } = useTranslation();
  const { data: locations = [] } = useFocusQuery(loadLocations);
  const rules = createLengthRule(t, MAX_LOCATION_LENGTH);
  const { field, fieldState } = useController({ control, name: 'location', rules });
  const { value, onChange } = field;

  function renderChip(location) {
    const isSelected = normalizeSearchText(location) === normalizeSearchText(value);
    return (
      <Chip
        key={location}
        label={location}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? '' : location)}
      />
    );
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('pantry.location')}
        placeholder={t('pantry.locationExample')}
        value={value}
        error={fieldState.error?.message}
        enterKeyHint="done"
        onChangeText={onChange}
      />
      {locations.length > 0 && <View style={styles.chips}>{locations.map(renderChip)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
