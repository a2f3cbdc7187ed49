import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';

/** The actions of the jars, equipment and fill steps. `hint` says why Continue is disabled. */
export default function StepNavigation({ canContinue, hint, onBack, onContinue }) {
  const { t } = useTranslation();
  return (
    <>
      {!canContinue && (
        <AppText variant="detail" color="secondaryText" isCentered>
          {hint}
        </AppText>
      )}
      <ButtonRow>
        {onBack && <Button variant="secondary" label={t('session.previous')} onPress={onBack} />}
        <Button label={t('common.continue')} isDisabled={!canContinue} onPress={onContinue} />
      </ButtonRow>
    </>
  );
}
