import { useEffect } from 'react';
import { recoverPendingPhotos } from '../services/photoCapture';
import useServiceContext from './useServiceContext';

/** On start and foreground, stores a photo that was taken while Android destroyed the app. */
export default function usePendingPhotoRecovery() {
  const serviceContext = useServiceContext();

  useEffect(() => {
    function recoverPhotos() {
      recoverPendingPhotos(serviceContext).catch((error) =>
        console.warn('Recovering a pending photo failed', error),
      );
    }

    recoverPhotos();
    return serviceContext.platform.appState.subscribeToForeground(recoverPhotos);
  }, [serviceContext]);
}
