import { getSessionSchedule } from './choices';
import { getStepId } from './steps';

export function getEquipmentCheckIds(session, recipe) {
  return [
    session.method === 'pressure' ? 'pressureCanner' : 'waterBathCanner',
    'tools',
    recipe.sterilizedJarSizes.includes(session.jarSize) ? 'sterilizedJars' : 'cleanJars',
    'lids',
    ...(session.gauge === 'dial' ? ['dialTested'] : []),
    'sound',
  ];
}

/** Returns the entries of `recipe.requiredChecks` that apply to the session's jars. */
export function getRecipeChecks(session, recipe) {
  return recipe.requiredChecks;
}

function getFillCheckIds(session, recipe) {
  return [...getRecipeChecks(session, recipe).map((check) => check.id), 'headspace'];
}

/** Returns the ids that must be ticked in `session.checklist` to pass the current step. */
export function getCheckIds(session, recipe) {
  const stepId = getStepId(session);
  if (stepId === 'equipment') return getEquipmentCheckIds(session, recipe);
  return stepId === 'fill' ? getFillCheckIds(session, recipe) : [];
}

/** Returns whether the jars, equipment or fill step has every answer that it needs. */
export function isStepAnswered(session, recipe) {
  // The dial error is answered on the equipment step, so it cannot block the way there.
  const answers = getStepId(session) === 'jars' ? { ...session, dialErrorPsi: 0 } : session;
  return (
    !getSessionSchedule(answers, recipe).errorCode &&
    getCheckIds(session, recipe).every((checkId) => session.checklist[checkId])
  );
}
