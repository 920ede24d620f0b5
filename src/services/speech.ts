import type { Voice } from '../domain/voices';

export interface Utterance {
  text: string;
  voice: Voice;
  rate: number;
}

export type UtteranceOutcome = 'done' | 'stopped' | 'failed';

/** Calls take effect in the order in which they are made. None of them rejects. */
export interface Speech {
  listVoices(): Promise<Voice[]>;
  /** Replaces the current utterance. The first one of a reading ducks other audio. */
  speakUtterance(utterance: Utterance): Promise<UtteranceOutcome>;
  /** Stops speaking and restores other audio. */
  endReading(): Promise<void>;
}
