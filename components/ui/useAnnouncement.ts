import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack say the words when they appear: on a phone, a role alone announces nothing. */
export function useAnnouncement(words: string | null | undefined) {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
