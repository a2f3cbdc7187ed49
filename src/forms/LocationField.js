import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../components/Chip';
import TextField from '../components/TextField';
import { normalizeSearchText } from '../domain/searchText';
import useFocusQuery from '../hooks/useFocusQuery';
import { loadLocations } from '../services/pantry';
import { spacing } from '../theme';

/** A pantry location, typed or chosen from those already in use. */
export default function LocationField({ value, onChange, error }) {
  const { t } = useTranslation();
  const { data: locations = [] } = useFocusQuery(loadLocations);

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
        error={error}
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
