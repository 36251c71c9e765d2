// The profile fields that have been set. Concealed, it gives only the crisis numbers.
import type { Profile } from '@middlewater/core/records/profile';
import { useContext, useMemo } from 'react';

import { Concealed } from './Concealed';
import { useSessionState } from './useSessionState';
import { useWatched } from './useWatched';

const crisisFields: readonly string[] = [
  'crisisLine',
  'emergencyNumber',
  'textLine',
] satisfies (keyof Profile)[];

export function useProfile(): Partial<Profile> {
  const isConcealed = useContext(Concealed);
  const store = useSessionState((state) => state.store);
  const profile = useWatched(store?.state, () => store?.profile());
  return useMemo(() => {
    const fields = Object.entries(profile ?? {});
    return Object.fromEntries(fields.filter(([field]) => !isConcealed || crisisFields.includes(field)));
  }, [profile, isConcealed]);
}
