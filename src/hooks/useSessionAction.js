import { getStepId } from '../domain/session/steps';
import { applySessionAction } from '../services/sessions';
import useSaveAction from './useSaveAction';
import useServiceContext from './useServiceContext';

/**
 * Returns `{ dispatch, hasSaveFailed }`. `dispatch(type, fields)` saves a session action, which
 * has no effect if the stored session has left the step that `session` shows.
 */
export default function useSessionAction(session) {
  const serviceContext = useServiceContext();
  const { save, hasSaveFailed } = useSaveAction((type, fields) =>
    applySessionAction(serviceContext, {
      sessionId: session.id,
      action: { type, stepId: getStepId(session), ...fields },
    }),
  );
  return { dispatch: save, hasSaveFailed };
}
