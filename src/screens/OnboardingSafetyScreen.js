import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import CheckboxRow from '../components/CheckboxRow';
import SafetyDisclaimer from '../components/SafetyDisclaimer';
import Screen from '../components/Screen';

export default function OnboardingSafetyScreen({ navigation }) {
  const { t } = useTranslation();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <Screen
      title={t('onboarding.safetyTitle')}
      actionBar={
        <Button
          label={t('common.continue')}
          isDisabled={!isAcknowledged}
          onPress={() => navigation.navigate('OnboardingAltitude')}
        />
      }
    >
      <SafetyDisclaimer />
      <CheckboxRow
        label={t('onboarding.acknowledge')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </Screen>
  );
}
