import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMethod } from '../domain/processSchedule';
import Badge from './Badge';

/** The badge tone and card stripe color of each method. */
export const METHOD_TONES = { waterBath: 'success', pressure: 'info' };
const METHOD_ICONS = { waterBath: 'water-outline', pressure: 'speedometer-outline' };

export default function MethodBadges({ recipe }) {
  const { t } = useTranslation();
  const method = getMethod(recipe);
  return (
    <View style={styles.row}>
      <Badge
        label={t(`common.method.${method}`)}
        icon={METHOD_ICONS[method]}
        tone={METHOD_TONES[method]}
      />
      {recipe.lowAcid && <Badge label={t('common.lowAcid')} tone="dangerOutline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
