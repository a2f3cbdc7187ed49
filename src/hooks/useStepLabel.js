import { useTranslation } from 'react-i18next';
import { getStepId, getStepPosition } from '../domain/session/steps';
import useFormatters from './useFormatters';

/** Returns text such as "Step 5 of 7 · Process". */
export default function useStepLabel(session) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { stepNumber, stepCount } = getStepPosition(session);
  return t('session.stepPosition', {
    number: formatNumber(stepNumber),
    total: formatNumber(stepCount),
    name: t(`session.steps.${getStepId(session)}`),
  });
}
