import { once } from 'es-toolkit/function';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import scanBeepAsset from '../../../assets/scan-beep.wav';
import type { Sound } from '../Sound';

const loadPlayer = once(async () => {
  // mixWithOthers keeps a radio or music app playing through the beep.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  return createAudioPlayer(scanBeepAsset, { keepAudioSessionActive: true });
});

async function playFromStart() {
  const player = await loadPlayer();
  await player.seekTo(0);
  player.play();
}

export const expoSound: Sound = {
  playScanBeep() {
    playFromStart().catch((error: unknown) => console.warn('Scan beep playback failed', error));
  },
};
