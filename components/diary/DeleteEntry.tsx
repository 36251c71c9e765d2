// Deletes a day's entry with its history, after asking.
import type { Day } from '@middlewater/core/days';
import { useState } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useLeave } from '@/components/ui/navigation';
import { Problem } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { deleteEntry } from '@/services/diary/entries';
import { formatDay } from '@/services/wording';

export function DeleteEntry({ date, what }: { date: Day; what: 'entry' | 'history' }) {
  const store = useRecordStore();
  const [isAsking, setAsking] = useState(false);
  const leave = useLeave();
  const deletion = useAction(async () => {
    if (!store) return;
    await deleteEntry(store, date);
    leave();
    showToast('Deleted');
  });
  return (
    <>
      <Button
        label={`Delete ${what}`}
        icon="trash-outline"
        look="quiet"
        accent="red"
        onPress={() => setAsking(true)}
      />
      <Dialog
        open={isAsking}
        title={`Delete this ${what}?`}
        message={`Every version of the card for ${formatDay(date, 'full')} will go from all your phones. This can't be undone.`}
        confirm={{ label: 'Delete', accent: 'red', busy: deletion.busy, onPress: () => deletion.run() }}
        cancelLabel="Keep it"
        onClose={() => setAsking(false)}
      >
        <Problem message={deletion.problem} />
      </Dialog>
    </>
  );
}
