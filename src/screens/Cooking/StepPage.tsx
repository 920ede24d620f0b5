import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { IngredientsButton } from './IngredientsButton';
import type { StepReader } from './useStepReader';
import { AnnouncedNotice } from '../../components/AnnouncedNotice';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedBar } from '../../components/SegmentedBar';
import { LANGUAGES } from '../../domain/languages';
import type { Recipe } from '../../domain/types';
import { durationsMs, spacing } from '../../theme/metrics';

const SWIPE_ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 60;

interface Props {
  recipe: Recipe;
  stepIndex: number;
  voiceProblem: StepReader['voiceProblem'];
  onSwipeBack: () => void;
  onSwipeNext: () => void;
}

export function StepPage({
  recipe,
  stepIndex,
  voiceProblem,
  onSwipeBack,
  onSwipeNext,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language, steps } = recipe;

  const swipeGesture = Gesture.Pan()
    .withTestId('step-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    // A vertical drag scrolls a long step.
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (translationX <= -MIN_SWIPE_DISTANCE) onSwipeNext();
      if (translationX >= MIN_SWIPE_DISTANCE) onSwipeBack();
    });

  return (
    <>
      <View style={styles.status}>
        <SegmentedBar filledCount={stepIndex + 1} totalCount={steps.length} />
        <View style={styles.statusRow}>
          <Badge
            label={t('cooking.stepCount', { number: stepIndex + 1, total: steps.length })}
            style={styles.badge}
          />
          <IngredientsButton recipe={recipe} />
        </View>
      </View>
      <GestureDetector gesture={swipeGesture}>
        <View style={styles.page}>
          {/* The key resets the scroll position and replays the fade. */}
          <ScreenScrollView key={stepIndex} persistentScrollbar indicatorStyle="white">
            {voiceProblem && (
              <AnnouncedNotice
                tone="warning"
                icon="volume-mute-outline"
                message={t(`cooking.${voiceProblem}`, {
                  language: LANGUAGES[language].englishName,
                })}
              />
            )}
            <Animated.View entering={FadeIn.duration(durationsMs.short)}>
              <AppText variant="step" language={language}>
                {steps[stepIndex]}
              </AppText>
            </Animated.View>
          </ScreenScrollView>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badge: { alignSelf: 'center' },
  page: { flex: 1 },
});
