// Every way to a day's card ends here, links included, so this is where future days and the free limit are kept.
import type { Feature } from '@middlewater/core/access';
import type { Day } from '@middlewater/core/days';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';

import { useRecord } from '@/components/data/useRecord';
import { useSummary } from '@/components/data/useSummary';
import { useToday } from '@/components/data/useToday';
import { paywallFor, useAccess } from '@/components/premium/useAccess';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { formatDay } from '@/services/wording';

import { useDraftedDays } from '../useDraftedDays';
import { useLoadedSince } from '../useLoadedSince';
import { Editor } from './Editor';

export function EntryScreen({ date }: { date: Day }) {
  const today = useToday();
  const summary = useSummary();
  const isLoaded = useLoadedSince(date) && summary !== null;
  const hasDraft = useDraftedDays().includes(date);
  const isBegun = useRecord('diary', date) !== undefined || hasDraft;
  const creating: Feature = { type: 'newEntry', savedEntries: summary?.entries ?? 0 };
  const mayCreate = useAccess().may(creating) && date <= today;

  // Once open it stays open, whatever a sync or the clock brings.
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && isLoaded && (isBegun || mayCreate)) setOpen(true);

  if (isOpen) return <Editor date={date} />;
  if (!isLoaded) {
    return (
      <Screen title="Diary card" subtitle={formatDay(date, 'full')}>
        <Loading label="Opening your history…" />
      </Screen>
    );
  }
  if (date <= today) return <Redirect href={paywallFor(creating)} />;
  return (
    <Screen title="That day is still to come" subtitle="You can fill in today, or any day before it.">
      <Button label="Open today's card" onPress={() => router.replace(`/entry/${today}`)} />
    </Screen>
  );
}
