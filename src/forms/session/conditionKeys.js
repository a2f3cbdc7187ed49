import { getTimerCondition } from '../../domain/session/timer';

/** Returns the translation keys that describe the condition of the vent or process timer. */
export function getConditionKeys(session) {
  const condition = getTimerCondition(session);
  const prefix = `session.${condition === 'pressure' ? session.gauge : condition}`;
  return {
    prepare: `${prefix}.prepare`,
    heat: `${prefix}.heat`,
    start: `${prefix}.start`,
    hold: `${prefix}.hold`,
    question: `${prefix}.question`,
    interruption: `session.interruptions.${condition}`,
  };
}
