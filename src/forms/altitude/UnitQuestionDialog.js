import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import { ALTITUDE_UNITS } from '../../domain/altitude';

/** Asks in which unit `amountText` was meant. `onAnswer` receives 'ft' or 'm'. */
export default function UnitQuestionDialog({ isVisible, amountText, onAnswer, onClose }) {
  const { t } = useTranslation();
  const actions = ALTITUDE_UNITS.map((unit) => (
    <Button
      key={unit}
      variant="secondary"
      label={t(`units.${unit}`, { amount: amountText })}
      onPress={() => onAnswer(unit)}
    />
  ));

  return (
    <Dialog
      isVisible={isVisible}
      title={t('altitude.unitQuestion')}
      actions={actions}
      onClose={onClose}
    />
  );
}
