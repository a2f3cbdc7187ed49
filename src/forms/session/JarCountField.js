import { useTranslation } from 'react-i18next';
import NumberStepper from '../../components/NumberStepper';
import { MAX_JAR_COUNT, MIN_JAR_COUNT } from '../../domain/limits';

export default function JarCountField(stepperProps) {
  const { t } = useTranslation();
  return (
    <NumberStepper
      label={t('session.jars.count')}
      min={MIN_JAR_COUNT}
      max={MAX_JAR_COUNT}
      {...stepperProps}
    />
  );
}
