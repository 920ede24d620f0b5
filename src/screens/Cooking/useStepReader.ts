import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { Recipe } from '../../domain/types';
import { selectVoice, type Voice } from '../../domain/voices';
import { useUtterance } from '../../hooks/useUtterance';
import { useServices } from '../../session/contexts';
import { useProfile } from '../../session/useUserState';

type ReadingMode = 'step' | 'all';

interface Narration {
  voice: Voice | undefined;
  steps: string[];
  problem: 'englishFallback' | 'noVoice' | null;
}

export interface StepReader {
  /** Null while nothing is being read. */
  mode: ReadingMode | null;
  voiceProblem: Narration['problem'];
  toggleReading(mode: ReadingMode): void;
  stopReading(): void;
}

function selectNarration(recipe: Recipe, voices: Voice[], country: string): Narration {
  const voice = selectVoice(voices, recipe.language, country);
  if (voice) return { voice, steps: recipe.steps, problem: null };
  const englishVoice = selectVoice(voices, 'en', country);
  return englishVoice && recipe.englishSteps
    ? { voice: englishVoice, steps: recipe.englishSteps, problem: 'englishFallback' }
    : { voice: undefined, steps: [], problem: 'noVoice' };
}

/** Reads the step at `stepIndex`, so turning the page during a reading continues from there. */
export function useStepReader(
  recipe: Recipe,
  stepIndex: number,
  showNextStep: () => void,
): StepReader {
  const { speech } = useServices();
  const { country, speechRate } = useProfile();
  const [mode, setMode] = useState<ReadingMode | null>(null);
  const [narration, setNarration] = useState<Narration | null>(null);
  const stopReading = useCallback(() => setMode(null), []);

  const utterance = useMemo(() => {
    const text = narration?.steps[stepIndex];
    return mode && text && narration.voice
      ? { text, voice: narration.voice, rate: speechRate }
      : null;
  }, [mode, narration, speechRate, stepIndex]);

  useUtterance(utterance, (outcome) => {
    const hasNextStep = stepIndex + 1 < recipe.steps.length;
    if (outcome === 'done' && mode === 'all' && hasNextStep) showNextStep();
    else stopReading();
  });

  // The screen stays mounted during its closing animation.
  useFocusEffect(useCallback(() => stopReading, [stopReading]));

  async function toggleReading(requestedMode: ReadingMode): Promise<void> {
    if (requestedMode === mode) return stopReading();
    // Listed each time, because the user may have just installed a voice.
    const selectedNarration = selectNarration(recipe, await speech.listVoices(), country);
    setNarration(selectedNarration);
    setMode(selectedNarration.voice ? requestedMode : null);
  }

  return { mode, voiceProblem: narration?.problem ?? null, toggleReading, stopReading };
}
