// Every way to a day's card ends here, links included, so this is where future days and the free limit are kept.
import type { Day } from '@middlewater/core/days';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';

import { usePremium } from '@/components/data/usePremium';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useToday } from '@/components/data/useToday';
import { useWatched } from '@/components/data/useWatched';
import { paywallFor } from '@/components/premium/useAccess';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { barrierTo, newEntry } from '@/services/diary/entries';
import { formatDay } from '@/services/wording';

import { useLoadedSince } from '../useLoadedSince';
import { Editor } from './Editor';

export function EntryScreen({ date }: { date: Day }) {
  const store = useRecordStore();
  const today = useToday();
  const premium = usePremium();
  const isLoaded = useLoadedSince(date);

  // Once open it stays open, whatever a sync or the clock brings.
  const [isOpen, setOpen] = useState(false);
  const barrier = useWatched(store?.state, () => {
    if (isOpen) return null;
    return store && isLoaded ? barrierTo(store, date, today, premium) : 'loading';
  });
  if (!barrier && !isOpen) setOpen(true);

  if (!barrier) return <Editor date={date} />;
  if (barrier === 'full' && store) return <Redirect href={paywallFor(newEntry(store))} />;
  if (barrier === 'future') {
    return (
      <Screen title="That day is still to come" subtitle="You can fill in today, or any day before it.">
        <Button label="Open today's card" onPress={() => router.replace(`/entry/${today}`)} />
      </Screen>
    );
  }
  return (
    <Screen title="Diary card" subtitle={formatDay(date, 'full')}>
      <Loading label="Opening your history…" />
    </Screen>
  );
}
