// Logs one CrisisEvent for a visit, and returns the function that updates it with the latest choice.
import { wallTime } from '@middlewater/core/days';
import type { CrisisEvent } from '@middlewater/core/records/activity';
import { useEffect, useRef } from 'react';

import { useSessionState } from '@/components/data/useSessionState';
import { useServices } from '@/components/shell/ServicesContext';
import type { RecordStore } from '@/services/records/store';

import type { CheckIn } from './openCheckIn';

/** Help never waits for the log, and never mentions that it failed. */
const log = (store: RecordStore | null, event: CrisisEvent) =>
  void store?.save('crisis-events', event.id, event).catch(() => undefined);

export function useCrisisLog(checkIn: CheckIn | null) {
  const { clock, crypto } = useServices();
  // Writing shows nothing, so a visit from the lock screen is logged too.
  const store = useSessionState((state) => state.store);
  const event = useRef<CrisisEvent>(null);

  // At a cold start the store opens after the screen, and the event is written then.
  useEffect(() => {
    event.current ??= {
      id: crypto.uuid(),
      diaryEntryId: checkIn?.entryId ?? null,
      date: wallTime(clock.now(), clock.timeZone()).day,
      triggeredAt: clock.now().toISOString(),
      trigger: checkIn ? 'diary' : 'manual',
      choice: 'dismissed',
    };
    log(store, event.current);
  }, [store, checkIn, clock, crypto]);

  return (choice: CrisisEvent['choice']) => {
    if (!event.current) return;
    event.current = { ...event.current, choice };
    log(store, event.current);
  };
}
