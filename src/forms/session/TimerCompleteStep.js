import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import CannerArtwork from '../../components/artwork/CannerArtwork';
import Banner from '../../components/Banner';
import { getStepId } from '../../domain/session/steps';
import useSessionAction from '../../hooks/useSessionAction';
import useTimerValues from '../../hooks/useTimerValues';
import { getConditionKeys } from './conditionKeys';
import HeldButtons from './HeldButtons';
import ScheduleFigures from './ScheduleFigures';
import StepFrame from './StepFrame';
import TimeCompleteCard from './TimeCompleteCard';

/** Elapsed time says nothing about the stove, so the user confirms that the condition held. */
export default function TimerCompleteStep({ session }) {
  const { t } = useTranslation();
  const { dispatch, hasSaveFailed } = useSessionAction(session);
  const values = useTimerValues(session);

  const actions = (
    <HeldButtons
      onHeld={() => dispatch('confirmTimer')}
      onNotHeld={() => dispatch('interruptTimer')}
    />
  );

  return (
    <StepFrame session={session} hasSaveFailed={hasSaveFailed} actions={actions}>
      <TimeCompleteCard session={session}>
        <AppText variant="screenTitle">{t(getConditionKeys(session).question, values)}</AppText>
      </TimeCompleteCard>
      {getStepId(session) === 'process' ? (
        <ScheduleFigures session={session} />
      ) : (
        <Banner tone="warning" message={t('session.steam.notProcessed')} />
      )}
      <CannerArtwork session={session} />
    </StepFrame>
  );
}
