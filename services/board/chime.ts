import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import chime from '@/assets/chime.wav';

let player: AudioPlayer | undefined;

/** Plays even if the device is muted, and lowers the café's music instead of stopping it. */
export async function playChime(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  player ??= createAudioPlayer(chime);
  await player.seekTo(0);
  player.play();
}
