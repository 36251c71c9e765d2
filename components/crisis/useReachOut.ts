// Starts a call or a text, and logs it. When the phone can't, `problem` says how to do it by hand.
import { useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/components/shell/ServicesContext';
import { callLink, textLink } from '@/services/crisis/links';

import { useCallLog } from './useCrisisLog';

export function useReachOut() {
  const { openUrl } = useServices();
  const logCall = useCallLog();
  const [problem, setProblem] = useState<string>();

  // Never busy: a dialer that doesn't answer must not use up the button.
  function open(url: string, byHand: string) {
    setProblem(undefined);
    openUrl(url).catch(() => setProblem(byHand));
  }

  function reach(url: string, byHand: string) {
    open(url, byHand);
    logCall();
  }

  return {
    problem,
    open,
    openDialer: () => reach(callLink(), 'Open the Phone app, and dial your local emergency number.'),
    // iOS also rejects when the person cancels its prompt, so the words don't blame the phone.
    call: (number: string) =>
      reach(callLink(number), `The call didn't start. Dial ${number} from any phone.`),
    text: (number: string, message?: string) =>
      reach(textLink(number, message, Platform.OS), `Messages didn't open. Text ${number} from any phone.`),
  };
}
