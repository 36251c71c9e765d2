// Starts a call or a text. When the phone can't, `problem` says how to do it by hand.
import { useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/components/shell/ServicesContext';
import { callLink, textLink } from '@/services/crisis/links';

export function useReachOut(onReach?: () => void) {
  const { openUrl } = useServices();
  const [problem, setProblem] = useState<string>();

  // Never busy: a dialer that doesn't answer must not use up the button.
  function open(url: string, byHand: string) {
    setProblem(undefined);
    openUrl(url).catch(() => setProblem(byHand));
    onReach?.();
  }

  return {
    problem,
    open,
    // iOS also rejects when the person cancels its prompt, so the words don't blame the phone.
    call: (number: string) => open(callLink(number), `The call didn't start. Dial ${number} from any phone.`),
    text: (number: string, message?: string) =>
      open(textLink(number, message, Platform.OS), `Messages didn't open. Text ${number} from any phone.`),
  };
}
