import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Badge from '../Badge';

export default function BatchBadges({ sealStatus, origin }) {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      <Badge label={sealStatus.label} icon={sealStatus.icon} tone={sealStatus.tone} />
      {origin === 'imported' && <Badge label={t('batch.imported')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
});
