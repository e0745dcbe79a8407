import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import alarmSound from '../assets/alarm.wav';

/** Sound and haptics of alarms. A failure is only logged, because every alarm is also displayed. */
export function createAlarmOutput(os) {
  const player = createAudioPlayer(alarmSound);

  async function playSound() {
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'duckOthers',
      shouldPlayInBackground: os === 'android',
    });
    await player.seekTo(0);
    player.play();
  }

  return {
    playSound: () => playSound().catch(console.warn),
    vibrate: () => notificationAsync(NotificationFeedbackType.Error).catch(console.warn),
  };
}
