import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Defers a navigation action by one render, in which the screen uses `isLeaving` to disable its
 * UnsavedChangesDialog. Dispatched at once, the action would still be blocked by that dialog.
 */
export default function useNavigateAfterSave() {
  const navigation = useNavigation();
  const [action, dispatchAfterRender] = useState(null);

  useEffect(() => {
    if (action) navigation.dispatch(action);
  }, [action, navigation]);

  return { isLeaving: action !== null, dispatchAfterRender };
}
