import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import QueryStatus from '../components/QueryStatus';
import Screen from '../components/Screen';
import SessionStep from '../forms/session/SessionStep';
import useActiveSession from '../hooks/useActiveSession';

export default function SessionScreen({ navigation }) {
  const { t } = useTranslation();
  const { session, hasLoadFailed, reload } = useActiveSession();
  // False while the screen slides away after Finish or Abandon.
  const isFocused = useIsFocused();

  if (session && !hasLoadFailed) {
    return <SessionStep session={session} />;
  }
  return (
    <Screen title={t('session.title')}>
      {(session === undefined || hasLoadFailed) && (
        <QueryStatus hasLoadFailed={hasLoadFailed} onRetry={reload} />
      )}
      {session === null && !hasLoadFailed && isFocused && (
        <EmptyState title={t('session.none')}>
          <Button label={t('common.chooseRecipe')} onPress={() => navigation.popTo('Recipes')} />
        </EmptyState>
      )}
    </Screen>
  );
}
