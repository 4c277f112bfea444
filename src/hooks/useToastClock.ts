import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { dismissToast, useCurrentToast } from '../stores/toasts';

const SHOWN_MS = 4000;

/** Announces each toast and ends it in time. It runs at the root, since a toast outlasts a change of screen. */
export function useToastClock(): void {
  const toast = useCurrentToast();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dismissToast(toast.id), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
}
