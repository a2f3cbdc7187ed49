import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMethod } from '../../domain/processSchedule';
import Badge from '../Badge';
import MethodBadge from '../MethodBadge';

export default function RecipeBadges({ recipe, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <MethodBadge method={getMethod(recipe)} />
      {recipe.lowAcid && <Badge label={t('common.lowAcid')} tone="dangerOutline" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
