import { useEffect } from 'react';
import usePlatform from './usePlatform';

const logAlarmError = (error) => console.warn('Starting or stopping the alarm failed', error);

/** Sounds the alarm and vibrates while `isPlaying` is true and the component is mounted. */
export default function useAlarmSound(isPlaying) {
  const { alarm } = usePlatform();
  useEffect(() => {
    if (!isPlaying) return undefined;
    alarm.start().catch(logAlarmError);
    return () => {
      alarm.stop().catch(logAlarmError);
    };
  }, [alarm, isPlaying]);
}
