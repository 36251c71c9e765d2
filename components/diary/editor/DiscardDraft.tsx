// Throws a day's draft away, after asking.
import type { Day } from '@middlewater/core/days';
import { useState } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { discardDraft } from '@/services/diary/drafts';

export function DiscardDraft({ date }: { date: Day }) {
  const store = useRecordStore();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label="Discard draft" look="quiet" accent="muted" onPress={() => setAsking(true)} />
      <Dialog
        open={isAsking}
        title="Discard this draft?"
        message="What you haven't saved for this day will go. Anything already saved stays."
        confirm={{ label: 'Discard', accent: 'red', onPress: () => store && discardDraft(store, date) }}
        cancelLabel="Keep it"
        onClose={() => setAsking(false)}
      />
    </>
  );
}
