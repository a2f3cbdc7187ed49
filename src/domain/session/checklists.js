import { getSessionSchedule } from './choices';
import { getStepId } from './steps';

function getEquipmentCheckIds(session, recipe) {
  return [
    session.method === 'pressure' ? 'pressureCanner' : 'waterBathCanner',
    'tools',
    recipe.sterilizedJarSizes.includes(session.jarSize) ? 'sterilizedJars' : 'cleanJars',
    'lids',
    ...(session.gauge === 'dial' ? ['dialTested'] : []),
    'sound',
  ];
}

/** `session.jarSize` is the largest jar, so a load of quarts can also hold pints that need acid. */
function addSmallerJarAcid(check, recipe) {
  if (check.id !== 'acidQuart') return check;
  const { values } = recipe.requiredChecks.find(({ id }) => id === 'acidPint');
  return { ...check, detail: { key: 'session.fill.smallerJarAcid', values } };
}

/** Returns the Fill step's checks: content texts, each with an `id` and an optional `detail`. */
export function getFillChecks(session, recipe) {
  const headspaceCheck = {
    id: 'headspace',
    key: 'session.fill.headspace',
    values: { length: { amount: recipe.headspaceIn, unit: 'in' } },
  };
  const isApplicable = ({ jarSizes }) => !jarSizes || jarSizes.includes(session.jarSize);
  const recipeChecks = recipe.requiredChecks.filter(isApplicable);
  return [...recipeChecks.map((check) => addSmallerJarAcid(check, recipe)), headspaceCheck];
}

/** Returns the ids that must be ticked in `session.checklist` to pass the current step. */
export function getCheckIds(session, recipe) {
  const stepId = getStepId(session);
  if (stepId === 'equipment') return getEquipmentCheckIds(session, recipe);
  return stepId === 'fill' ? getFillChecks(session, recipe).map((check) => check.id) : [];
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
