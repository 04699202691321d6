import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import completionSound from '../../assets/completion.wav';

export function createSoundPlayer() {
  let audioPlayer = null;

  async function playCompletionSound() {
    try {
      // Android's default mode plays in silent mode and pauses other apps' audio.
      await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
      if (audioPlayer) {
        // play() resumes from the current position, which is the end after a previous call.
        await audioPlayer.seekTo(0);
      } else {
        audioPlayer = createAudioPlayer(completionSound);
      }
      audioPlayer.play();
    } catch {
      // The sound is optional: a load or playback failure skips it without an error message.
    }
  }

  return { playCompletionSound };
}
