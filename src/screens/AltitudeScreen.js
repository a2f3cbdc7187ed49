import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText';
import Button from '../components/Button';
import SaveErrorBanner from '../components/SaveErrorBanner';
import Screen from '../components/Screen';
import UnsavedChangesDialog from '../components/UnsavedChangesDialog';
import AltitudeForm from '../forms/AltitudeForm';
import DialErrorField from '../forms/DialErrorField';
import GaugeField from '../forms/GaugeField';
import useNavigateAfterSave from '../hooks/useNavigateAfterSave';
import useSaveAction from '../hooks/useSaveAction';
import useSettings from '../hooks/useSettings';

export default function AltitudeScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const [altitudeChanges, setAltitudeChanges] = useState({});
  const [gauge, setGauge] = useState(settings.gauge);
  const [dialErrorPsi, setDialErrorPsi] = useState(settings.dialErrorPsi);
  const { isLeaving, dispatchAfterRender } = useNavigateAfterSave();

  const changes = { ...altitudeChanges, gauge, dialErrorPsi };
  const hasChanges = Object.entries(changes).some(([key, value]) => value !== settings[key]);

  const { save, isSaving, hasSaveFailed } = useSaveAction(async () => {
    await updateSettings({ ...changes, needsAltitudeConfirmation: false });
    dispatchAfterRender(CommonActions.goBack());
  });

  return (
    <Screen
      title={t('altitude.title')}
      actionBar={
        <>
          <SaveErrorBanner isVisible={hasSaveFailed} />
          <Button
            label={t('common.save')}
            isDisabled={Boolean(altitudeChanges.errorCode)}
            isBusy={isSaving}
            onPress={save}
          />
        </>
      }
    >
      <AppText color="secondaryText">{t('altitude.explanation')}</AppText>
      <AltitudeForm initialValue={settings} onChange={setAltitudeChanges} />
      <GaugeField value={gauge} onChange={setGauge} />
      {gauge === 'dial' && <DialErrorField value={dialErrorPsi} onChange={setDialErrorPsi} />}
      <UnsavedChangesDialog hasUnsavedChanges={hasChanges && !isLeaving} />
    </Screen>
  );
}
