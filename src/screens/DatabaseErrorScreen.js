import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import DataIntro from '../components/backup/DataIntro';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import RestoreForm from '../forms/RestoreForm';
import usePlatform from '../hooks/usePlatform';
import useSaveAction from '../hooks/useSaveAction';
import { exportDatabaseFile, recoverFromBackup } from '../services/backup/recovery';

/** Replaces the navigator while the database cannot be opened. `onRetry` opens it again. */
export default function DatabaseErrorScreen({ errorCode, onRetry }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  const retry = useSaveAction(() => onRetry());
  const fileExport = useSaveAction(() =>
    exportDatabaseFile({ platform }, { dialogTitle: t('databaseError.export') }),
  );

  // No navigator handles Android's back button here.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isRestoreOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsRestoreOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isRestoreOpen]);

  async function handleRestore(restoreOptions) {
    await recoverFromBackup({ platform }, restoreOptions);
    await onRetry();
    setIsRestoreOpen(false);
  }

  if (isRestoreOpen) {
    return (
      <RestoreForm
        confirmMessage={t('databaseError.confirmBody')}
        onRestore={handleRestore}
        onBack={() => setIsRestoreOpen(false)}
      />
    );
  }

  const actionBar = (
    <>
      {fileExport.hasSaveFailed && (
        <Banner tone="danger" message={t('databaseError.exportFailed')} isAnnounced />
      )}
      <Button label={t('common.tryAgain')} isBusy={retry.isSaving} onPress={retry.save} />
    </>
  );

  return (
    <Screen title={t('databaseError.title')} hasBackButton={false} actionBar={actionBar}>
      <DataIntro
        icon="alert"
        tone="warning"
        title={t('databaseError.heading')}
        message={t(`databaseError.${errorCode}`)}
      />
      <Banner tone="warning" message={t('databaseError.keepInstalled')} />
      <Card isFlush>
        <ListRow icon="share-outline" label={t('databaseError.export')} onPress={fileExport.save} />
        <ListRow
          icon="arrow-undo-outline"
          label={t('databaseError.restore')}
          onPress={() => setIsRestoreOpen(true)}
        />
      </Card>
    </Screen>
  );
}
