// What the editor shows for a day: its draft if there is one, else its entry, else a new card.
import type { Day } from '@middlewater/core/days';
import { startingCard, type CardAnswers } from '@middlewater/core/diaryAnswers';
import { useEffect } from 'react';

import { useRecords } from '@/components/data/useRecords';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useWatched } from '@/components/data/useWatched';
import { useServices } from '@/components/shell/ServicesContext';
import { changeDraft, draftName, hidesChange, type Draft } from '@/services/diary/drafts';
import { rehearseSave } from '@/services/diary/entries';

/** It takes a function of the card, so that one answer renders only its own control again. */
export type ChangeCard = (change: (card: CardAnswers) => CardAnswers, typed?: Draft['typed']) => void;

const always = () => true;

export function useCard(date: Day) {
  const services = useServices();
  const store = useRecordStore();
  const practices = useRecords('practices', { from: date, to: date });
  // Only an answer must show at once. What a save changes can wait, since the editor is about to close.
  const readDraft = () => store?.local.get<Draft>(draftName(date));
  const draft = useWatched(store?.local.state, readDraft, () => !readDraft());
  const saved = useWatched(store?.state, () => store?.get('diary', date), always);
  const isOvertaken = useWatched(store?.state, () => !!store && hidesChange(store, date), always);

  const isBegun = draft !== undefined;
  useEffect(() => {
    if (store && isBegun) void services.whenPainted().then(() => rehearseSave(store, services, date));
  }, [store, services, date, isBegun]);

  const change: ChangeCard = (how, typed) => {
    if (store) changeDraft(store, date, how, typed);
  };
  return { saved, draft, isOvertaken, card: draft?.card ?? startingCard(saved, practices), change };
}
