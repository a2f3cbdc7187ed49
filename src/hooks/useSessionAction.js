import { useState } from 'react';
import { getStepId } from '../domain/session/steps';
import { applySessionAction } from '../services/sessions';
import useServiceContext from './useServiceContext';

/**
 * Returns `{ dispatch, hasSaveFailed }`. `dispatch(type, fields)` saves a session action, which
 * has no effect if the stored session has left the step that `session` shows.
 *
 * Unlike useSaveAction it queues overlapping calls: a dropped keystroke would store 530 ft for
 * 5300 ft.
 */
export default function useSessionAction(session) {
  const serviceContext = useServiceContext();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function dispatch(type, fields) {
    const action = { type, stepId: getStepId(session), ...fields };
    try {
      await applySessionAction(serviceContext, { sessionId: session.id, action });
      setHasSaveFailed(false);
    } catch (error) {
      console.warn(`Saving the session action ${type} failed`, error);
      setHasSaveFailed(true);
    }
  }

  return { dispatch, hasSaveFailed };
}
