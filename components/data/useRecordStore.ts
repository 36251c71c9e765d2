// The store, for saving and deleting. Null when signed out or concealed.
import { useContext } from 'react';

import { Concealed } from './Concealed';
import { useSessionState } from './useSessionState';

export function useRecordStore() {
  const isConcealed = useContext(Concealed);
  return useSessionState(({ store }) => (isConcealed ? null : store));
}
