import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { TabParamList } from '../../navigation/routes';
import { durationsMs } from '../../theme/metrics';

export type KitchenScreenProps = BottomTabScreenProps<TabParamList, 'Kitchen'>;

/** Returns the ref of the input that the route parameter `shouldFocusField` focuses. */
export function useFieldFocusRequest({
  navigation,
  route,
}: KitchenScreenProps): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const shouldFocusField = route.params?.shouldFocusField;

  useEffect(() => {
    if (!shouldFocusField) return;
    // The screen is detached until the transition to it runs, and cannot take the focus.
    const timer = setTimeout(() => {
      inputRef.current?.focus();
      navigation.setParams({ shouldFocusField: false });
    }, durationsMs.medium);
    return () => clearTimeout(timer);
  }, [navigation, shouldFocusField]);

  return inputRef;
}
