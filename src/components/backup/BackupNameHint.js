import { useTranslation } from 'react-i18next';
import { getBackupBaseName } from '../../domain/backup/backupFormat';
import useClockValue from '../../hooks/useClockValue';
import Card from '../Card';
import FeatureRow from '../FeatureRow';

export default function BackupNameHint() {
  const { t } = useTranslation();
  const baseName = useClockValue(getBackupBaseName);

  return (
    <Card>
      <FeatureRow
        icon="archive-outline"
        tone="info"
        title={t('restore.nameHint')}
        body={`${baseName}.zip`}
      />
    </Card>
  );
}
