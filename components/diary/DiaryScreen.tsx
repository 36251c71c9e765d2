// The Diary tab: a month's calendar and its entries.
import { monthOf, shiftDay, type Day } from '@middlewater/core/days';
import { monthRange, type Month } from '@middlewater/core/months';
import { useDeferredValue, useState } from 'react';

import { useRecords } from '@/components/data/useRecords';
import { useToday } from '@/components/data/useToday';
import { SyncNotices } from '@/components/home/SyncNotices';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import type { Held } from '@/services/records/types';

import type { DayLook } from './CalendarDay';
import { DiaryLinks } from './DiaryLinks';
import { FreeEntriesLine } from './FreeEntriesLine';
import { ReplacedDays } from './history/ReplacedDays';
import { MonthCalendar } from './MonthCalendar';
import { MonthEntries } from './MonthEntries';
import { useDraftedDays } from './useDraftedDays';
import { useLoadedSince } from './useLoadedSince';
import { useOpenEntry } from './useOpenEntry';

function lookOf(entry: Held<'diary'> | undefined, hasDraft: boolean): DayLook | undefined {
  const open = { disabled: false, fill: entry && ('soft' as const) };
  if (hasDraft) return { ...open, mark: 'pencil', meaning: 'unsaved draft' };
  if (entry?.syncState === 'conflict' || entry?.syncState === 'refused') {
    return { ...open, mark: 'alert-circle', meaning: 'needs a look' };
  }
  return entry && { ...open, meaning: 'filled in' };
}

export function DiaryScreen() {
  const today = useToday();
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? monthOf(today);
  const range = monthRange(month);
  const entries = useRecords('diary', range);
  const isLoaded = useLoadedSince(range.from);
  const drafted = useDraftedDays().filter((day) => monthOf(day) === month);
  const openEntry = useOpenEntry();
  // After flying west, the latest entry can be dated later than today.
  const latest = useRecords('diary', { from: today, to: shiftDay(today, 2) }).at(-1)?.key ?? today;
  const byDay = new Map<Day, Held<'diary'>>(entries.map((entry) => [entry.key, entry]));

  // When the month changes, the calendar is painted first.
  const list = useDeferredValue(
    isLoaded ? (
      <MonthEntries key={month} month={month} entries={byDay} drafted={drafted} onOpen={openEntry} />
    ) : (
      <Loading label="Opening your history…" />
    ),
  );

  function addToday() {
    setChosen(undefined);
    openEntry(today);
  }

  return (
    <Screen
      kind="tab"
      title="Diary"
      subtitle="Tap any day to fill it in or change it."
      action={<IconButton icon="add" label="Add today's entry" filled onPress={addToday} />}
    >
      <SyncNotices />
      <MonthCalendar
        month={month}
        lastMonth={monthOf(latest)}
        onMonth={(picked) => setChosen(picked === monthOf(today) ? undefined : picked)}
        lookOf={(day) => lookOf(byDay.get(day), drafted.includes(day))}
        onDay={openEntry}
      />
      <DiaryLinks />
      <BelowTheFold>
        {list}
        <ReplacedDays />
        <FreeEntriesLine />
      </BelowTheFold>
    </Screen>
  );
}
