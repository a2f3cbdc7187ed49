import { useTranslation } from 'react-i18next';
import CannerArtwork from '../../components/artwork/CannerArtwork';
import Button from '../../components/Button';
import { canLeaveCoolStep } from '../../domain/session/reducer';
import useClockValue from '../../hooks/useClockValue';
import useSessionAction from '../../hooks/useSessionAction';
import AlarmBanner from './AlarmBanner';
import CoolInstructions from './CoolInstructions';
import DelayedButton from './DelayedButton';
import StepFrame from './StepFrame';
import TimeCompleteCard from './TimeCompleteCard';
import TimerRing from './TimerRing';

export default function CoolStep({ session, phase }) {
  const { t } = useTranslation();
  const { dispatch, hasSaveFailed } = useSessionAction(session);
  const canLeave = useClockValue((nowMs) => canLeaveCoolStep(session, nowMs));
  const isWaiting = phase === 'waiting';
  const goForward = () => dispatch('goForward');

  const actionsByPhase = {
    waiting: (
      <DelayedButton
        icon="play"
        label={t(`session.cool.start.${session.method}`)}
        onPress={() => dispatch('startTimer')}
      />
    ),
    running: <Button label={t('common.continue')} isDisabled />,
    complete: <DelayedButton label={t('common.continue')} onPress={goForward} />,
  };

  return (
    <StepFrame
      session={session}
      hasSaveFailed={hasSaveFailed}
      actions={actionsByPhase[phase]}
      scrollKey={phase}
    >
      {isWaiting && <CannerArtwork session={session} />}
      {phase === 'running' && <AlarmBanner />}
      {phase === 'running' && <TimerRing session={session} />}
      {phase === 'complete' && <TimeCompleteCard session={session} />}
      <CoolInstructions session={session} phase={phase} />
      {isWaiting && canLeave && (
        <Button variant="text" label={t('session.cool.skip')} onPress={goForward} />
      )}
    </StepFrame>
  );
}
