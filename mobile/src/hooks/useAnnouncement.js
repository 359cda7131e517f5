import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say `words` whenever there are new ones. It stands in for the live regions that iOS lacks. */
export function useAnnouncement(words) {
  useEffect(() => {
    if (words && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(words, {
        queue: true,
      });
  }, [words]);
}
