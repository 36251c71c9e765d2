// The draft that a player works on. It is kept from the first change, so that it survives the app being killed.
import { useState } from 'react';

import { useToday } from '@/components/data/useToday';
import { useServices } from '@/components/shell/ServicesContext';
import { newDraft, type Draft, type DraftKind } from '@/services/practice/draft';

import { useDrafts } from './useDrafts';

export interface DraftProps {
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
}

/** A new draft, in memory alone. */
export function useUnkeptDraft() {
  const { clock, crypto } = useServices();
  const today = useToday();
  return useState(() => newDraft(crypto.uuid(), clock.now(), today));
}

export function useDraft(kind: DraftKind, key: string) {
  const { drafts, keep } = useDrafts(kind);
  const today = useToday();
  const [blank] = useUnkeptDraft();
  // The last page stays as it is while the screen slides away.
  const [finished, setFinished] = useState<Draft>();
  const draft = finished ?? drafts.get(key) ?? blank;

  function onChange(changes: Partial<Draft>) {
    if (!finished) keep(key, { ...draft, ...changes, touchedOn: today });
  }
  function finish() {
    setFinished(draft);
    keep(key, null);
  }
  return { draft, onChange, finish, isFinished: !!finished };
}
