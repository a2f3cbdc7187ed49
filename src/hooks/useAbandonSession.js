import { useNavigation } from '@react-navigation/native';
import { abandonSession } from '../services/sessions';
import useSaveAction from './useSaveAction';
import useServiceContext from './useServiceContext';

/** `abandon(routeName)` ends `session` without a batch, then leaves for that route or for Home. */
export default function useAbandonSession(session) {
  const navigation = useNavigation();
  const serviceContext = useServiceContext();
  const { save, ...saveState } = useSaveAction(async (routeName = 'Home') => {
    await abandonSession(serviceContext, { sessionId: session.id });
    navigation.popTo(routeName);
  });
  return { abandon: save, ...saveState };
}
