// Save, with the reason above it when that failed. Its state is its own, so a tap renders nothing of the card.
import type { Day } from '@middlewater/core/days';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useHistoryLoaded } from '@/components/data/useHistoryLoaded';
import { useLocalValue } from '@/components/data/useLocalValue';
import { usePremium } from '@/components/data/usePremium';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { draftName } from '@/services/diary/drafts';
import { saveDraft } from '@/services/diary/entries';

import { useSaving } from '../useSaving';

export function SaveButton({ date }: { date: Day }) {
  const services = useServices();
  const premium = usePremium();
  // Only a save that waits for the history lasts long enough for a spinner to be more than a flicker.
  const mayWait = !useHistoryLoaded();
  const { run, busy, problem } = useSaving({
    date,
    save: (store) => saveDraft(store, services, date, premium),
    toast: 'Card saved',
    closes: true,
  });

  const [attempts, setAttempts] = useState(0);

  function save() {
    setAttempts((count) => count + 1);
    void run();
    // It would cover the check-in's call buttons.
    Keyboard.dismiss();
  }

  return (
    <>
      {!!problem && <Reason key={attempts} date={date} message={problem} />}
      <Button label="Save" busy={busy && mayWait} onPress={save} />
    </>
  );
}

/** It goes once the card changes, to leave room above the keyboard for putting it right. */
function Reason({ date, message }: { date: Day; message: string }) {
  const [draft] = useLocalValue(draftName(date));
  const [refused] = useState(draft);
  return draft === refused && <Problem message={message} />;
}
