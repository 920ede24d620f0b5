import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useHasOpenSheet } from '../../components/openSheets';
import { useSession } from '../../session/contexts';
import { useEntitlement, useSessionStatus } from '../../session/useUserState';

/** The latest generation that this phone requested and that left a `remainingCount` of 0. */
function useFinalGenerationId(): string | null {
  const { store } = useSession();
  const [generationId, setGenerationId] = useState<string | null>(null);

  useEffect(
    () =>
      store.subscribe(({ entitlement, generations }, previousState) => {
        const generation = generations.find(({ id }) => id === previousState.pendingGenerationId);
        if (generation && entitlement?.remainingCount === 0) setGenerationId(generation.id);
      }),
    [store],
  );
  return generationId;
}

/** False on the camera, in Cooking, and on any other screen or sheet that the user has opened. */
function useCanOpenPlans(): boolean {
  const topRouteName = useNavigationState((state) => state.routes[state.index]?.name);
  const isSheetOpen = useHasOpenSheet();
  const isGenerating = useSessionStatus((status) => status.isGenerating);
  // An open Plans screen takes the parameter, instead of opening again after it is closed.
  return (topRouteName === 'Tabs' || topRouteName === 'Plans') && !isSheetOpen && !isGenerating;
}

/** Opens Plans over the Ideas tab, once, after the last generation of a quota. */
export function useOpenPlansAtZero(): void {
  const navigation = useNavigation();
  const generationId = useFinalGenerationId();
  const canOpenPlans = useCanOpenPlans();
  const isExhausted = useEntitlement().remainingCount === 0;
  const handledGenerationId = useRef<string | null>(null);

  useEffect(() => {
    if (!canOpenPlans || generationId === handledGenerationId.current) return;
    handledGenerationId.current = generationId;
    if (!isExhausted) return;
    if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Ideas' });
    navigation.navigate('Plans', { isOverNewIdeas: true });
  }, [canOpenPlans, generationId, isExhausted, navigation]);
}
