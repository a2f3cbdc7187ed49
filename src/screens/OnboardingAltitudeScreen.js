import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import MountainArtwork from '../components/artwork/MountainArtwork';
import Button from '../components/Button';
import Card from '../components/Card';
import FeatureRow from '../components/FeatureRow';
import SaveErrorBanner from '../components/SaveErrorBanner';
import Screen from '../components/Screen';
import AltitudeForm from '../forms/AltitudeForm';
import usePlatform from '../hooks/usePlatform';
import useSaveAction from '../hooks/useSaveAction';
import useSettings from '../hooks/useSettings';

// In a shorter window the artwork would push the field behind the keyboard.
const ARTWORK_MIN_HEIGHT = 760;

export default function OnboardingAltitudeScreen({ navigation }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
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
      {height / fontScale >= ARTWORK_MIN_HEIGHT && <MountainArtwork />}
      <AltitudeForm
        initialValue={{ altitudeFt: null, unit: settings.unit }}
        hasLargeDetectButton
        onChange={setAltitude}
      />
      <Card>
        <FeatureRow
          icon="thermometer-outline"
          tone="info"
          title={t('onboarding.whyTitle')}
          body={t('altitude.explanation')}
        />
        <FeatureRow
          icon="search-outline"
          tone="info"
          title={t('onboarding.unsureTitle')}
          body={t('onboarding.unsureBody')}
        />
      </Card>
    </Screen>
  );
}
