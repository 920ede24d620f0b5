import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { FinishedControls } from './FinishedControls';
import { FinishedPage } from './FinishedPage';
import { StepControls } from './StepControls';
import { StepPage } from './StepPage';
import { useKeepAwake } from './useKeepAwake';
import { useStepReader } from './useStepReader';
import { IconButton } from '../../components/IconButton';
import { playHaptic } from '../../components/playHaptic';
import { useSaveButtonProps } from '../../components/recipes/useSaveButtonProps';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../session/contexts';
import { useRecipe } from '../../session/useUserState';
import { recordCookEvent } from '../../store/cookEvents';

export function CookingScreen({ navigation, route }: ScreenProps<'Cooking'>): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const recipe = useRecipe(route.params.recipeId);
  const [stepIndex, setStepIndex] = useState(0);
  const [isFinished, setIsFinished] = useState(false);
  const cookEventId = useRef<string>(null);
  const lastStepIndex = recipe.steps.length - 1;
  const reader = useStepReader(recipe, stepIndex, showNextStep);
  const saveButtonProps = useSaveButtonProps(recipe.id);
  useKeepAwake();

  function showStep(index: number): void {
    // No updater function: a tap that coincides with the end of an utterance must move one step.
    setStepIndex(index);
    // A screen reader would speak over the reading.
    if (reader.mode) return;
    const progress = t('cooking.stepCount', { number: index + 1, total: recipe.steps.length });
    AccessibilityInfo.announceForAccessibility(`${progress}. ${recipe.steps[index]}`);
  }

  function showNextStep(): void {
    showStep(Math.min(stepIndex + 1, lastStepIndex));
  }

  function showPreviousStep(): void {
    showStep(Math.max(stepIndex - 1, 0));
  }

  function ensureCookEvent(): string {
    cookEventId.current ??= recordCookEvent(store, recipe);
    return cookEventId.current;
  }

  function finishCooking(): void {
    reader.stopReading();
    ensureCookEvent();
    playHaptic();
    setIsFinished(true);
  }

  const footer = isFinished ? (
    <FinishedControls
      onBack={() => setIsFinished(false)}
      onDone={() => navigation.goBack()}
      onPhotograph={() => navigation.navigate('DishPhoto', { cookEventId: ensureCookEvent() })}
    />
  ) : (
    <StepControls
      reader={reader}
      isFirstStep={stepIndex === 0}
      isLastStep={stepIndex === lastStepIndex}
      onBack={showPreviousStep}
      onNext={showNextStep}
      onFinish={finishCooking}
    />
  );

  return (
    <Screen scheme="dark" footer={footer}>
      <ScreenHeader
        dismissal="close"
        title={recipe.title}
        titleLanguage={recipe.language}
        trailing={<IconButton {...saveButtonProps} />}
      />
      {isFinished ? (
        <FinishedPage recipe={recipe} />
      ) : (
        <StepPage
          recipe={recipe}
          stepIndex={stepIndex}
          voiceProblem={reader.voiceProblem}
          onSwipeBack={showPreviousStep}
          onSwipeNext={showNextStep}
        />
      )}
    </Screen>
  );
}
