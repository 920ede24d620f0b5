import type { Voice } from '../../src/domain/voices';
import type { Speech, Utterance, UtteranceOutcome } from '../../src/services/speech';

export class FakeSpeech implements Speech {
  voices: Voice[] = [{ identifier: 'english', language: 'en-ZA' }];
  readonly utterances: Utterance[] = [];
  /** Each change to the volume of other audio. */
  readonly audioEvents: ('ducked' | 'restored')[] = [];
  private resolveUtterance: (outcome: UtteranceOutcome) => void = () => {};

  async listVoices() {
    return this.voices;
  }

  speakUtterance(utterance: Utterance) {
    this.endUtterance('stopped');
    if (this.audioEvents.at(-1) !== 'ducked') this.audioEvents.push('ducked');
    this.utterances.push(utterance);
    return new Promise<UtteranceOutcome>((resolve) => (this.resolveUtterance = resolve));
  }

  async endReading() {
    this.endUtterance('stopped');
    this.audioEvents.push('restored');
  }

  endUtterance(outcome: UtteranceOutcome) {
    this.resolveUtterance(outcome);
  }

  getSpokenTexts() {
    return this.utterances.map((utterance) => utterance.text);
  }
}
