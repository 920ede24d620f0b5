import * as ExpoSpeech from 'expo-speech';

import { getLanguageCode } from '../../domain/voices';
import type { Speech, Utterance, UtteranceOutcome } from '../speech';
import { AudioDucking } from './audioDucking';

function startUtterance(
  { text, voice, rate }: Utterance,
  onEnd: (outcome: UtteranceOutcome) => void,
): void {
  ExpoSpeech.speak(text, {
    // Given a region subtag, Android silently selects the device's language.
    language: getLanguageCode(voice),
    voice: voice.identifier,
    rate,
    useApplicationAudioSession: true,
    onDone: () => onEnd('done'),
    onStopped: () => onEnd('stopped'),
    onError: () => onEnd('failed'),
  });
}

export function createDeviceSpeech(): Speech {
  const ducking = new AudioDucking();
  // Chained, so that ending one reading cannot deactivate the audio session of the next.
  let lastOperation = Promise.resolve();

  return {
    // Android rejects when no speech engine is installed.
    listVoices: () => ExpoSpeech.getAvailableVoicesAsync().catch(() => []),

    speakUtterance: (utterance) =>
      new Promise((resolve) => {
        lastOperation = lastOperation
          .then(() => ExpoSpeech.stop())
          .then(() => ducking.duckOtherAudio())
          .then(() => startUtterance(utterance, resolve))
          .catch(() => resolve('failed'));
      }),

    endReading() {
      lastOperation = lastOperation
        .then(() => ExpoSpeech.stop())
        .finally(() => ducking.restoreOtherAudio())
        .catch((error: unknown) => console.warn('Ending the audio session failed', error));
      return lastOperation;
    },
  };
}
