import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecipe } from '../../content';
import useActiveSession from '../../hooks/useActiveSession';
import useSaveAction from '../../hooks/useSaveAction';
import useServiceContext from '../../hooks/useServiceContext';
import { startSession } from '../../services/sessions';
import Button from '../Button';
import SaveErrorBanner from '../SaveErrorBanner';
import AbandonSessionDialog from './AbandonSessionDialog';

/**
 * Starts a session and opens it. `choices` holds the `pack`, `jarSize`, `jarCount` and `gauge` that
 * the user has already chosen. If a session is active, it offers to return to it or abandon it.
 */
export default function StartSessionButton({ recipeId, choices, label, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serviceContext = useServiceContext();
  const { session: activeSession, reload } = useActiveSession();
  const [conflictingSession, setConflictingSession] = useState(null);

  function openSession() {
    setConflictingSession(null);
    navigation.navigate('Session', undefined, { pop: true });
  }

  const { save, isSaving, hasSaveFailed } = useSaveAction(async (replacedSessionId) => {
    await startSession(serviceContext, { recipeId, choices, replacedSessionId });
    await reload();
    openSession();
  });

  return (
    <>
      <SaveErrorBanner isVisible={hasSaveFailed && !conflictingSession} />
      <Button
        label={label ?? t('session.start')}
        onPress={() => (activeSession ? setConflictingSession(activeSession) : save())}
        {...buttonProps}
      />
      {conflictingSession && (
        <AbandonSessionDialog
          session={conflictingSession}
          title={t('session.conflict.title')}
          message={t('session.conflict.body', {
            name: t(getRecipe(conflictingSession.recipeId).name),
          })}
          abandonLabel={t('session.conflict.replace')}
          isSaving={isSaving}
          hasSaveFailed={hasSaveFailed}
          onReturn={openSession}
          onAbandon={() => save(conflictingSession.id)}
          onClose={() => setConflictingSession(null)}
        />
      )}
    </>
  );
}
