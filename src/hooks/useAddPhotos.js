import { useState } from 'react';
import { pickBatchPhotos, savePickedPhotos } from '../services/photoCapture';
import useSaveAction from './useSaveAction';
import useServiceContext from './useServiceContext';

/** Picks and stores up to `maxCount` photos. After a failed write, `retrySave` stores them. */
export default function useAddPhotos({ batchId, maxCount }) {
  const serviceContext = useServiceContext();
  const [unsavedUris, setUnsavedUris] = useState([]);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const { save, isSaving, hasSaveFailed } = useSaveAction(async (getPickerResult) => {
    const { uris = [], errorCode } = await getPickerResult();
    setIsPermissionDenied(errorCode === 'permissionDenied');
    setUnsavedUris(uris);
    await savePickedPhotos(serviceContext, { batchId, sourceUris: uris });
    setUnsavedUris([]);
  });

  return {
    isSaving,
    hasSaveFailed,
    isPermissionDenied,
    canRetry: hasSaveFailed && unsavedUris.length > 0,
    addPhotos: (source) =>
      save(() => pickBatchPhotos(serviceContext, { batchId, source, maxCount })),
    retrySave: () => save(() => ({ uris: unsavedUris })),
  };
}
