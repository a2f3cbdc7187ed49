const STEP_IDS = ['jars', 'equipment', 'fill', 'vent', 'process', 'cool', 'finish'];

export function getStepId(session) {
  return STEP_IDS[session.stepIndex];
}

/** Returns the steps that `session` passes through, in order. A water bath has no vent step. */
export function getStepIds(session) {
  return STEP_IDS.filter((stepId) => stepId !== 'vent' || session.method === 'pressure');
}

/** Returns the 1-based position of the current step among the session's own steps. */
export function getStepPosition(session) {
  const stepIds = getStepIds(session);
  return { stepNumber: stepIds.indexOf(getStepId(session)) + 1, stepCount: stepIds.length };
}

/** Returns the `stepIndex` that lies `offset` steps from the current one. */
export function getStepIndexAtOffset(session, offset) {
  const stepIds = getStepIds(session);
  return STEP_IDS.indexOf(stepIds[stepIds.indexOf(getStepId(session)) + offset]);
}
