import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import InvalidBatchBanner from '../components/sharing/InvalidBatchBanner';
import QrViewfinder from '../components/sharing/QrViewfinder';
import { getRecipe } from '../content';
import ImportForm from '../forms/ImportForm';
import useSaveAction from '../hooks/useSaveAction';
import useServiceContext from '../hooks/useServiceContext';
import { previewBatchFile, previewBatchText } from '../services/importPreview';

export default function ImportScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const serviceContext = useServiceContext();
  const { haptics, linking, qrScanner } = serviceContext.platform;
  // At most one of isScanning, isCameraDenied, errorCode and preview is set.
  const [{ isScanning, isCameraDenied, errorCode, fieldName, preview }, setState] = useState({});

  // Steps do not overlap, which also ignores the camera's repeated reports of one code.
  const {
    save: runStep,
    isSaving: isBusy,
    hasSaveFailed: hasStepFailed,
  } = useSaveAction(async (getNextState) => {
    setState({});
    setState((await getNextState()) ?? {});
  });

  async function requestCamera() {
    const status = await qrScanner.requestPermission();
    return status === 'granted' ? { isScanning: true } : { isCameraDenied: true };
  }

  function previewScan(text) {
    haptics.playSelection();
    return previewBatchText(serviceContext, { text });
  }

  if (preview) return <ImportForm preview={preview} onCancel={() => setState({})} />;

  const actionBar = (
    <>
      {!isScanning && (
        <Button
          icon="qr-code-outline"
          label={t('import.scan')}
          isDisabled={isBusy}
          onPress={() => runStep(requestCamera)}
        />
      )}
      <Button
        variant="secondary"
        icon="document-outline"
        label={t('import.openFile')}
        isBusy={isBusy}
        onPress={() => runStep(() => previewBatchFile(serviceContext))}
      />
    </>
  );

  return (
    <Screen title={t('journal.import')} actionBar={actionBar}>
      {hasStepFailed && <Banner tone="danger" message={t('common.loadFailed')} isAnnounced />}
      {errorCode && <InvalidBatchBanner errorCode={errorCode} fieldName={fieldName} />}
      {isCameraDenied && (
        <Banner tone="warning" icon="camera-outline" message={t('import.cameraDenied')} isAnnounced>
          <Button
            variant="secondary"
            isCompact
            label={t('common.openSettings')}
            onPress={linking.openSystemSettings}
          />
        </Banner>
      )}
      {isScanning && isFocused ? (
        <QrViewfinder onScan={(text) => runStep(() => previewScan(text))} />
      ) : (
        <EmptyState
          artwork={getRecipe('peaches').artwork}
          title={t('import.heading')}
          message={t('import.instructions', { action: t('batch.share') })}
        />
      )}
    </Screen>
  );
}
