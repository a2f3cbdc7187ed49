import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { measureAltitude } from '../services/gpsFix';
import useSaveAction from './useSaveAction';
import useServiceContext from './useServiceContext';
import useSettings from './useSettings';

/**
 * `detectAltitude()` resolves with `{ altitudeFt, isRoundedUp }` or `{ errorCode }`. It resolves
 * with null if `cancelDetection` was called, or the screen lost focus, in the meantime.
 */
export default function useAltitudeDetection() {
  const serviceContext = useServiceContext();
  const { settings, updateSettings } = useSettings();
  const { save: saveSettings } = useSaveAction(updateSettings);
  const [isDetecting, setIsDetecting] = useState(false);
  const requestIdRef = useRef(0);

  const cancelDetection = useCallback(() => {
    requestIdRef.current += 1;
    setIsDetecting(false);
  }, []);
  useFocusEffect(useCallback(() => cancelDetection, [cancelDetection]));

  async function detectAltitude() {
    requestIdRef.current += 1;
    const requestId = requestIdRef.current;
    const isCancelled = () => requestId !== requestIdRef.current;
    setIsDetecting(true);

    const { location } = serviceContext.platform;
    const permissionStatus = await location.requestPermission().catch(() => 'unavailable');
    if (isCancelled()) return null;

    const isLocationDenied = permissionStatus === 'denied';
    if (isLocationDenied !== settings.isLocationDenied) await saveSettings({ isLocationDenied });

    const result =
      permissionStatus === 'granted'
        ? await measureAltitude(serviceContext)
        : { errorCode: permissionStatus };
    if (isCancelled()) return null;

    setIsDetecting(false);
    return result;
  }

  return { detectAltitude, cancelDetection, isDetecting };
}
