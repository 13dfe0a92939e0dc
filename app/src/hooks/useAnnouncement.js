import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say `words` when they appear or change. iOS ignores `aria-live`, which does that elsewhere. */
export function useAnnouncement(words) {
  useEffect(() => {
    if (words && Platform.OS === 'ios') {
      // Queued, or the field that takes the focus would talk over it.
      AccessibilityInfo.announceForAccessibilityWithOptions(words, {
        queue: true,
      });
    }
  }, [words]);
}
