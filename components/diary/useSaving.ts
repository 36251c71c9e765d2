// Runs a save, then opens the check-in if it is due: once, and whether or not the save worked.
import type { Day } from '@middlewater/core/days';
import { router, useNavigation } from 'expo-router';

import { openCheckIn } from '@/components/crisis/openCheckIn';
import { useRecordStore } from '@/components/data/useRecordStore';
import { paywallFor } from '@/components/premium/useAccess';
import { useServices } from '@/components/shell/ServicesContext';
import { useLeave } from '@/components/ui/navigation';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { DiaryFull, newEntry, unsavedWords, type SaveOutcome } from '@/services/diary/entries';
import type { RecordStore } from '@/services/records/store';

interface Saving {
  date: Day;
  save: (store: RecordStore) => Promise<SaveOutcome>;
  toast: string;
  /** Whether the screen closes once it has saved. */
  closes?: boolean;
}

export function useSaving({ date, save, toast, closes = false }: Saving) {
  const { whenPainted } = useServices();
  const store = useRecordStore();
  const screen = useNavigation();
  const leave = useLeave();
  return useAction(async () => {
    // A second tap can land while the screen slides away.
    if (!store || !screen.isFocused()) return;
    const { cause, entryId, failure } = await save(store);

    if (!cause && !failure) {
      showToast(toast);
      // Changing screens takes longer than saving, so the answer comes first.
      await whenPainted();
    }
    if (closes && !failure) leave();
    if (cause) openCheckIn({ cause, entryId, date, unsaved: unsavedWords(failure) });
    // The person may have gone to Crisis meanwhile, and no offer may cover that.
    else if (failure instanceof DiaryFull && screen.isFocused()) router.push(paywallFor(newEntry(store)));

    if (failure) throw failure;
  });
}
