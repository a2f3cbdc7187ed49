import { getRecipe } from '../../content';
import { getStepId } from '../../domain/session/steps';
import { getSessionPhase } from '../../domain/session/timer';
import useClockValue from '../../hooks/useClockValue';
import CoolStep from './CoolStep';
import EquipmentStep from './EquipmentStep';
import ExpiredStep from './ExpiredStep';
import FillStep from './FillStep';
import FinishStep from './FinishStep';
import JarsStep from './JarsStep';
import TimerCompleteStep from './TimerCompleteStep';
import TimerRunningStep from './TimerRunningStep';
import TimerWaitingStep from './TimerWaitingStep';

const COMPONENTS_BY_STEP_ID = {
  jars: JarsStep,
  equipment: EquipmentStep,
  fill: FillStep,
  cool: CoolStep,
  finish: FinishStep,
};

// The vent and process steps differ only in their text.
const COMPONENTS_BY_TIMER_PHASE = {
  waiting: TimerWaitingStep,
  running: TimerRunningStep,
  paused: TimerRunningStep,
  complete: TimerCompleteStep,
};

export default function SessionStep({ session }) {
  const phase = useClockValue((nowMs) => getSessionPhase(session, nowMs));
  const stepId = getStepId(session);
  const Step =
    phase === 'expired'
      ? ExpiredStep
      : (COMPONENTS_BY_STEP_ID[stepId] ?? COMPONENTS_BY_TIMER_PHASE[phase]);

  return <Step key={stepId} session={session} recipe={getRecipe(session.recipeId)} phase={phase} />;
}
