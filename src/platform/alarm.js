import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import alarmSound from '../../assets/sounds/timer_alarm.wav';

const VIBRATION_PATTERN_MS = [0, 800, 800];

export function createAlarm() {
  let player = null;
  let shouldPlay = false;

  return {
    async start() {
      shouldPlay = true;
      // Vibration starts first, so that an audio failure still leaves an alert.
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      // On iOS `playsInSilentMode` defaults to false, although it is documented as true.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      if (!shouldPlay) return;
      player ??= createAudioPlayer(alarmSound);
      player.loop = true;
      player.play();
    },

    async stop() {
      shouldPlay = false;
      Vibration.cancel();
      player?.pause();
    },
  };
}
