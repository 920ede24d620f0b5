import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A screen reader does not notice content that appears without a change of route. */
export function useAnnouncement(message: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
