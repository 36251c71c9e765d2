// Runs the crisis rule on a card, reading no more of the history than the answer depends on.
import { crisisCause, type CrisisCause } from '@middlewater/core/crisis';
import { shiftDay, type Day } from '@middlewater/core/days';
import type { Ratings } from '@middlewater/core/diaryMeasures';

import type { RecordStore } from '@/services/records/store';

// This month and last are in memory from launch, and no month is shorter.
const daysAlwaysLoaded = 28;

export async function findCause(
  store: RecordStore,
  card: Ratings,
  date: Day,
  today: Day,
): Promise<CrisisCause | null> {
  const lastTwoSince = (from: Day) =>
    store
      .list('diary', { from, to: shiftDay(date, -1) })
      .slice(-2)
      .map(({ data }) => data);

  const recent = lastTwoSince(shiftDay(today, -daysAlwaysLoaded));
  const cause = crisisCause(card, recent);
  // Older entries matter only if it would make a difference that they were as heavy as this one.
  if (cause === crisisCause(card, [card, card, ...recent])) return cause;

  // A history that can't be read must not stop a check-in that this card calls for by itself.
  await store.whenWhole().catch(() => undefined);
  return crisisCause(card, lastTwoSince('0000-01-01'));
}
