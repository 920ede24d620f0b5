import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { EarlierGeneration } from './EarlierGeneration';
import { IdeasHeader } from './IdeasHeader';
import { LatestIdeas } from './LatestIdeas';
import { PendingGeneration } from './PendingGeneration';
import { useGenerationStatus } from './useGenerationStatus';
import { useIdeasReadyNotice } from './useIdeasReadyNotice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { useUserState } from '../../session/useUserState';

export function IdeasScreen(): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const generations = useUserState((state) => state.generations);
  const { isWaiting, errorCode } = useGenerationStatus();
  const earlierGenerations = isWaiting ? generations : generations.slice(1);
  useIdeasReadyNotice();

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isWaiting]);

  return (
    <Screen>
      <IdeasHeader generation={generations[0]} isWaiting={isWaiting} />
      <ScreenScrollView ref={scrollViewRef}>
        {isWaiting ? (
          <PendingGeneration />
        ) : (
          <LatestIdeas generation={generations[0]} errorCode={errorCode} />
        )}
        {earlierGenerations.length > 0 && <SectionHeader title={t('ideas.earlierRounds')} />}
        {earlierGenerations.map((generation) => (
          <EarlierGeneration
            key={generation.id}
            generation={generation}
            onExpand={(y) => scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced })}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
