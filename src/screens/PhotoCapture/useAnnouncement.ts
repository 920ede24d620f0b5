import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The views share one route, so a screen reader is not told that one replaced another. */
export function useAnnouncement(message: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
