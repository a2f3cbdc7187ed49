import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText';
import Button from '../components/Button';
import MountainArtwork from '../components/MountainArtwork';
import SaveErrorBanner from '../components/SaveErrorBanner';
import Screen from '../components/Screen';
import AltitudeForm from '../forms/AltitudeForm';
import usePlatform from '../hooks/usePlatform';
import useSaveAction from '../hooks/useSaveAction';
import useSettings from '../hooks/useSettings';

export default function OnboardingAltitudeScreen({ navigation }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { settings, updateSettings } = useSettings();
  const [altitude, setAltitude] = useState({ errorCode: 'empty' });

  const { save, isSaving, hasSaveFailed } = useSaveAction(async () => {
    await updateSettings({ ...altitude, disclaimerAcceptedAt: clock.getNowMs() });
    navigation.reset({ routes: [{ name: 'Home' }] });
  });

  return (
    <Screen
      title={t('onboarding.altitudeTitle')}
      actionBar={
        <>
          <SaveErrorBanner isVisible={hasSaveFailed} />
          <Button
            label={t('common.done')}
            isDisabled={Boolean(altitude.errorCode)}
            isBusy={isSaving}
            onPress={save}
          />
        </>
      }
    >
      <MountainArtwork />
      <AppText>{t('altitude.explanation')}</AppText>
      <AltitudeForm
        initialValue={{ altitudeFt: null, unit: settings.unit }}
        hasLargeDetectButton
        onChange={setAltitude}
      />
      <AppText variant="detail" color="secondaryText">
        {t('altitude.unsure')}
      </AppText>
    </Screen>
  );
}
