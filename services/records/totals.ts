// The Summary of all records. The part for older months is stored, so that Home need not read them.
import { addSummaries, type Summary } from '@middlewater/core/summary';

import { haveSameItems, type Shelves } from './shelves';
import type { Vault } from './vault';

export const olderTotalsName = 'summary';

export interface OlderTotals {
  /** The first month that it leaves out. */
  before: string;
  summary: Summary;
}

export function createTotals(vault: Vault, shelves: Shelves, stored: OlderTotals | undefined) {
  let older = stored;
  // A write that reports failure may still have landed, so this can be set while `older` is not.
  let storedBefore = stored?.before ?? '';
  let latest: { parts: Summary[]; summary: Summary } | undefined;

  return {
    /** Null while it would need records that are not loaded. */
    summary(isWhole: boolean): Summary | null {
      if (!older && !isWhole) return null;
      const parts = shelves.summaries((month) => month >= (older?.before ?? '')).concat(older?.summary ?? []);
      if (!latest || !haveSameItems(latest.parts, parts)) latest = { parts, summary: addSummaries(parts) };
      return latest.summary;
    },

    /** Call it before these months change, so that a kill can't leave a stale summary behind. */
    async forget(months: readonly string[]) {
      if (!months.some((month) => month < storedBefore)) return;
      older = undefined;
      await vault.remove([olderTotalsName]);
      storedBefore = '';
    },

    /** Every record must be loaded. */
    async keep(before: string) {
      if (older?.before === before) return;
      const fresh = { before, summary: addSummaries(shelves.summaries((month) => month < before)) };
      if (before > storedBefore) storedBefore = before;
      await vault.write(olderTotalsName, fresh);
      older = fresh;
    },
  };
}
