import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '../../components/toast/toast';
import { useSession } from '../../session/contexts';

/** Announces that the pending generation has arrived, with a toast if the user is elsewhere. */
export function useIdeasReadyNotice(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.pendingGenerationId || !previousState.pendingGenerationId) return;
        const message = t('ideas.ready');
        // At a remainingCount of 0, Plans opens with its own link to the ideas.
        if (navigation.isFocused() || state.entitlement?.remainingCount === 0) {
          AccessibilityInfo.announceForAccessibility(message);
        } else {
          showToast({ tone: 'success', message });
        }
      }),
    [navigation, store, t],
  );
}
