import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBackupBaseName } from '../../domain/backup/backupFormat';
import useClockValue from '../../hooks/useClockValue';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

export default function BackupNameHint() {
  const { t } = useTranslation();
  const baseName = useClockValue(getBackupBaseName);

  return (
    <Card accessible style={styles.card}>
      <IconTile icon="archive-outline" tone="info" />
      <View style={styles.text}>
        <AppText variant="detail" color="secondaryText">
          {t('restore.nameHint')}
        </AppText>
        <AppText variant="bodyMedium">{`${baseName}.zip`}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
