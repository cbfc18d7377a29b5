import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks through a phone's screen reader. Browsers go by `role` instead. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
