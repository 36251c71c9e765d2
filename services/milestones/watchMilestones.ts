// Awards each milestone once, a moment after the totals change, so that no save waits for it.
import { goalsOf, isReached } from '@middlewater/core/milestones';
import { milestoneName } from '@middlewater/core/records/kinds';

import { skills } from '@/content/skills';
import { createTurns } from '@/services/records/inTurn';
import type { RecordStore } from '@/services/records/store';
import type { Sync } from '@/services/sync/sync';
import type { DataServices } from '@/types/services';

const settleMs = 1500;

/** Watches until the function that it gives is called. */
export function watchMilestones(store: RecordStore, sync: Sync, { clock, crypto }: DataServices) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function award() {
    const summary = store.summary();
    // Part way through a first download, the milestones that were earned long ago may not have come yet.
    if (!summary || sync.state.getState().firstDownload !== null) return;
    for (const { kind, module } of goalsOf(summary, skills).filter(isReached)) {
      const milestone = {
        id: crypto.uuid(),
        kind,
        ...(module && { module }),
        achievedAt: clock.now().toISOString(),
      };
      const name = milestoneName(milestone);
      if (!store.get('milestones', name)) await store.save('milestones', name, milestone);
    }
  }

  const inTurn = createTurns();
  function awardSoon() {
    clearTimeout(timer);
    // One that can't be saved is still due, and is tried again at the next change.
    timer = setTimeout(() => inTurn(award).catch(() => undefined), settleMs);
  }

  const stops = [store.state.subscribe(awardSoon), sync.state.subscribe(awardSoon)];
  awardSoon();
  return () => {
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
