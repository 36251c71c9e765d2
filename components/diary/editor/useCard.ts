// What the editor shows for a day: its draft if there is one, else its entry, else a new card.
import type { Day } from '@middlewater/core/days';
import { startingCard, type CardAnswers } from '@middlewater/core/diaryAnswers';
import { useDeferredValue } from 'react';

import { useLocalValue } from '@/components/data/useLocalValue';
import { useRecord } from '@/components/data/useRecord';
import { useRecords } from '@/components/data/useRecords';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useWatched } from '@/components/data/useWatched';
import { changeDraft, draftName, hidesChange, type Draft } from '@/services/diary/drafts';

/** It takes a function of the card, so that one answer renders only its own control again. */
export type ChangeCard = (change: (card: CardAnswers) => CardAnswers, typed?: Draft['typed']) => void;

export function useCard(date: Day) {
  const store = useRecordStore();
  // Only an answer must show at once. What a save changes can wait, since the editor is about to close.
  const saved = useDeferredValue(useRecord('diary', date));
  const practices = useRecords('practices', { from: date, to: date });
  const [latestDraft] = useLocalValue<Draft>(draftName(date));
  const formerDraft = useDeferredValue(latestDraft);
  const draft = latestDraft ?? formerDraft;
  const isOvertaken = useDeferredValue(
    useWatched(store?.state, () => !!store && !!latestDraft && hidesChange(store, date)),
  );
  const change: ChangeCard = (how, typed) => {
    if (store) changeDraft(store, date, how, typed);
  };
  return { saved, draft, isOvertaken, card: draft?.card ?? startingCard(saved, practices), change };
}
