import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SUCCESS_DURATION_MS = 3_000;
const DEFAULT_DURATION_MS = 5_000;

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
  /** Adds an Undo button. */
  onUndo?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** What the focused screen has at its bottom edge, which the toast must not cover. */
  footerHeight: number;
  bottomBarHeight: number;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  footerHeight: 0,
  bottomBarHeight: 0,
}));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: null });
}

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  const isPlainSuccess = toast.tone === 'success' && !toast.onUndo;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, isPlainSuccess ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS);
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}
