import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Card from '../components/Card';
import JarSummary from '../components/JarSummary';
import RecordLoader from '../components/RecordLoader';
import Screen from '../components/Screen';
import QrCodeImage from '../components/sharing/QrCodeImage';
import useBatchSummary from '../hooks/useBatchSummary';
import useSaveAction from '../hooks/useSaveAction';
import useServiceContext from '../hooks/useServiceContext';
import { loadBatchQrCode, shareBatchFile } from '../services/batchExport';

export default function ShareBatchScreen({ route }) {
  const { batchId } = route.params;
  const { t } = useTranslation();
  const formatBatchSummary = useBatchSummary();
  const serviceContext = useServiceContext();
  const load = useCallback((context) => loadBatchQrCode(context, { batchId }), [batchId]);
  const shareAction = useSaveAction(() => shareBatchFile(serviceContext, { batchId }));

  const actionBar = (
    <>
      {shareAction.hasSaveFailed && (
        <Banner tone="danger" message={t('share.failed')} isAnnounced />
      )}
      <Button
        icon="share-outline"
        label={t('share.file')}
        isBusy={shareAction.isSaving}
        onPress={shareAction.save}
      />
    </>
  );

  const renderRecord = ({ batch, hasPhotos, qrCode }) => (
    <Screen title={t('batch.share')} actionBar={actionBar}>
      <Card>
        <JarSummary
          recipeId={batch.recipeId}
          artworkSize={48}
          title={batch.name}
          detail={formatBatchSummary(batch)}
        />
      </Card>
      {qrCode ? (
        <>
          <QrCodeImage text={qrCode.text} label={t('share.qrCode', { name: batch.name })} />
          <AppText isCentered>{t('share.instructions', { action: t('journal.import') })}</AppText>
          {qrCode.areNotesShortened && <Banner message={t('share.notesShortened')} />}
          {hasPhotos && !qrCode.areNotesShortened && <Banner message={t('share.noPhotos')} />}
        </>
      ) : (
        <Banner tone="warning" message={t('share.tooLarge')} />
      )}
    </Screen>
  );

  return <RecordLoader title={t('batch.share')} load={load} renderRecord={renderRecord} />;
}
