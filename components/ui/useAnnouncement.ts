import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Covered } from './Covered';

/** Has VoiceOver or TalkBack say the words when they appear: on a phone, a role alone announces nothing. */
export function useAnnouncement(words: string | null | undefined) {
  const isCovered = use(Covered);
  useEffect(() => {
    if (words && !isCovered) AccessibilityInfo.announceForAccessibility(words);
  }, [words, isCovered]);
}
