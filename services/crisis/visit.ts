// One CrisisEvent for a visit. It is made at the first choice, and written again at each one.
import { wallTimeOn } from '@middlewater/core/days';
import type { CrisisEvent } from '@middlewater/core/records/activity';

import type { RecordStore } from '@/services/records/store';
import type { DataServices } from '@/types/services';

export type Choice = CrisisEvent['choice'];

/** The latest choice stands, except that leaving never erases the help that was used. */
const weight: Record<Choice, number> = { dismissed: 0, okay: 1, calledLine: 2, openedSkill: 2, meditated: 2 };

export function createVisit(
  { clock, crypto }: Pick<DataServices, 'clock' | 'crypto'>,
  checkIn: { entryId: string | null } | null,
) {
  let event: CrisisEvent | undefined;

  async function log(store: RecordStore | null, choice: Choice) {
    event ??= {
      id: crypto.uuid(),
      diaryEntryId: checkIn?.entryId ?? null,
      date: wallTimeOn(clock).day,
      triggeredAt: clock.now().toISOString(),
      trigger: checkIn ? 'diary' : 'manual',
      choice,
    };
    if (weight[choice] >= weight[event.choice]) event = { ...event, choice };
    await store?.save('crisis-events', event.id, event);
  }

  return {
    /** It never rejects: help does not mention that its log failed. */
    log: (store: RecordStore | null, choice: Choice) => log(store, choice).catch(() => undefined),
  };
}

export type Visit = ReturnType<typeof createVisit>;
