import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import Dialog from '../../components/Dialog';
import RichText from '../../components/RichText';
import { getStepId } from '../../domain/session/steps';
import useSessionAction from '../../hooks/useSessionAction';
import useTimerValues from '../../hooks/useTimerValues';
import AlarmBanner from './AlarmBanner';
import { getConditionKeys } from './conditionKeys';
import DelayedButton from './DelayedButton';
import HeldButtons from './HeldButtons';
import ScheduleFigures from './ScheduleFigures';
import StepFrame from './StepFrame';
import TimerRing from './TimerRing';

/** The vent or process step while its timer runs or is paused. */
export default function TimerRunningStep({ session, phase }) {
  const { t } = useTranslation();
  const { dispatch, hasSaveFailed } = useSessionAction(session);
  const [dialog, setDialog] = useState(null);
  const values = useTimerValues(session);
  const keys = getConditionKeys(session);
  const isPaused = phase === 'paused';
  const closeDialog = () => setDialog(null);

  function answerDialog(actionType) {
    closeDialog();
    dispatch(actionType);
  }

  const actions = (
    <ButtonRow>
      <DelayedButton
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? 'play' : 'pause-outline'}
        label={t(isPaused ? 'session.timer.resume' : 'session.timer.pause')}
        onPress={() => (isPaused ? setDialog('resume') : dispatch('pauseTimer'))}
      />
      <Button
        variant="danger"
        label={t(keys.interruption)}
        onPress={() => setDialog('interrupt')}
      />
    </ButtonRow>
  );

  return (
    <StepFrame session={session} hasSaveFailed={hasSaveFailed} actions={actions}>
      {isPaused && <Banner tone="warning" message={t('session.timer.pausedNote')} isAnnounced />}
      {!isPaused && <AlarmBanner />}
      <TimerRing session={session} />
      {getStepId(session) === 'process' && <ScheduleFigures session={session} />}
      <RichText variant="step" i18nKey={keys.hold} values={values} />
      <ConfirmDialog
        isVisible={dialog === 'interrupt'}
        title={t(keys.interruption)}
        message={t('session.timer.restart', values)}
        confirmLabel={t('session.timer.reset')}
        isDestructive
        onConfirm={() => answerDialog('interruptTimer')}
        onCancel={closeDialog}
      />
      <Dialog
        isVisible={dialog === 'resume'}
        title={t(keys.question, values)}
        actions={
          <HeldButtons
            onHeld={() => answerDialog('resumeTimer')}
            onNotHeld={() => answerDialog('interruptTimer')}
          />
        }
        onClose={closeDialog}
      />
    </StepFrame>
  );
}
