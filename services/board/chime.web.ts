import { Asset } from 'expo-asset';

import chime from '@/assets/chime.wav';

const audio = new Audio(Asset.fromModule(chime).uri);

/** Browsers refuse to play audio before the first tap on the page. */
export async function playChime(): Promise<void> {
  if (navigator.userActivation.hasBeenActive) await audio.play();
}
