// Whether the person has premium now. It ends by itself, with or without a connection.
import { hasPremium } from '@middlewater/core/access';
import { useContext } from 'react';

import { Concealed } from './Concealed';
import { useClockReading } from './useClockReading';
import { useSessionState } from './useSessionState';

export function usePremium(): boolean {
  const isConcealed = useContext(Concealed);
  const account = useSessionState((state) => (isConcealed ? null : state.account));
  return useClockReading((clock) => account !== null && hasPremium(account, clock.now()));
}
