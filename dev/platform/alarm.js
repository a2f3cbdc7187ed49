import { Asset } from 'expo-asset';
import alarmSound from '../../assets/sounds/timer_alarm.wav';

export function createBrowserAlarm() {
  const audio = new Audio(Asset.fromModule(alarmSound).uri);
  audio.loop = true;
  let isPlaying = false;

  return {
    async start() {
      isPlaying = true;
      // A browser refuses to play until the user has interacted with the page.
      await audio.play().catch((error) => console.info(`The alarm is silent: ${error.message}`));
    },
    async stop() {
      isPlaying = false;
      audio.pause();
    },
    isPlaying: () => isPlaying,
  };
}
