import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';

const DEACTIVATION_ATTEMPT_COUNT = 5;
const DEACTIVATION_RETRY_DELAY_MS = 200;

/** iOS refuses to deactivate the audio session until the synthesizer has released it. */
async function deactivateAudioSession(remainingAttemptCount: number): Promise<void> {
  try {
    await setIsAudioActiveAsync(false);
  } catch (error) {
    if (remainingAttemptCount === 1) throw error;
    await new Promise((resolve) => setTimeout(resolve, DEACTIVATION_RETRY_DELAY_MS));
    await deactivateAudioSession(remainingAttemptCount - 1);
  }
}

/** Lowers the audio of other apps. The caller must not overlap calls. */
export class AudioDucking {
  private isDucking = false;
  private silentPlayer: AudioPlayer | null = null;

  async duckOtherAudio(): Promise<void> {
    if (this.isDucking) return;
    this.isDucking = true;
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await setIsAudioActiveAsync(true);
    // Android grants audio focus only while a player is active.
    if (Platform.OS === 'android') {
      this.silentPlayer ??= createAudioPlayer(require('../../../assets/audio/silence.wav'));
      this.silentPlayer.loop = true;
      this.silentPlayer.play();
    }
  }

  async restoreOtherAudio(): Promise<void> {
    if (!this.isDucking) return;
    this.isDucking = false;
    this.silentPlayer?.pause();
    await deactivateAudioSession(DEACTIVATION_ATTEMPT_COUNT);
  }
}
