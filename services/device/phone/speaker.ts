import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import alarm from '@/assets/sounds/alarm.wav';
import beat from '@/assets/sounds/beat.wav';
import nudge from '@/assets/sounds/nudge.wav';
import { createTurns } from '../../turns';
import { VIBRATION, type SoundName } from '../sounds';

const FILES: Record<SoundName, number> = { alarm, nudge, beat };

const players: Partial<Record<SoundName, AudioPlayer>> = {};
const inTurn = createTurns();

export function play(name: SoundName): void {
  void inTurn(async () => {
    if (!players[name]) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: 'duckOthers',
      });
    }
    await players[name]?.seekTo(0);
    const player = (players[name] ??= createAudioPlayer(FILES[name]));
    player.loop = name === 'alarm';
    player.play();
  });
}

/** The app's own ringing, which needs no permission but an open app. */
export function soundAlarm(on: boolean): void {
  Vibration.cancel();
  if (!on) return void inTurn(async () => players.alarm?.pause());
  play('alarm');
  // An iPhone's pulses have a fixed length, so its pattern is only the pauses.
  Vibration.vibrate(
    Platform.OS === 'ios' ? [0, 1000] : [0, ...VIBRATION],
    true
  );
}
