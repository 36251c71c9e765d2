// A month's entries and drafts, newest first.
import { monthOf, type Day } from '@middlewater/core/days';
import type { Month } from '@middlewater/core/months';
import { useState } from 'react';

import { useFirstDownload } from '@/components/data/useFirstDownload';
import { useToday } from '@/components/data/useToday';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Held } from '@/services/records/types';
import { formatDay } from '@/services/wording';

import { EntryRow } from './EntryRow';

const shownAtFirst = 7;

interface Props {
  month: Month;
  entries: ReadonlyMap<Day, Held<'diary'>>;
  drafted: readonly Day[];
  onOpen: (day: Day) => void;
}

export function MonthEntries({ month, entries, drafted, onOpen }: Props) {
  const [showsAll, setShowsAll] = useState(false);
  const days = [...new Set([...entries.keys(), ...drafted])].sort().reverse();
  if (days.length === 0) return <EmptyMonth month={month} onOpen={onOpen} />;

  const isSettled = (day: Day) => entries.get(day)?.syncState === 'synced' && !drafted.includes(day);
  const shown = days.filter((day, index) => showsAll || index < shownAtFirst || !isSettled(day));
  return (
    <RowGroup>
      {shown.map((day) => (
        <EntryRow
          key={day}
          day={day}
          entry={entries.get(day)}
          hasDraft={drafted.includes(day)}
          onOpen={onOpen}
        />
      ))}
      {shown.length < days.length && (
        <Button label={`Show all ${days.length} days`} look="quiet" onPress={() => setShowsAll(true)} />
      )}
    </RowGroup>
  );
}

function EmptyMonth({ month, onOpen }: Pick<Props, 'month' | 'onOpen'>) {
  const today = useToday();
  // On a new phone the month's entries may still be on their way.
  if (useFirstDownload() !== null) return null;
  const isThisMonth = month === monthOf(today);
  return (
    <EmptyState
      icon="book-outline"
      title={`No entries in ${formatDay(`${month}-01`, 'month')}`}
      message={
        isThisMonth
          ? 'A card takes about a minute, and you can skip any part.'
          : 'You can still fill in any day that you remember.'
      }
    >
      {isThisMonth && <Button label="Start with today" look="soft" onPress={() => onOpen(today)} />}
    </EmptyState>
  );
}
