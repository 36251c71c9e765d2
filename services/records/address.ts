// Where a record belongs: its id among all kinds, and its month.
import { monthOf } from '@middlewater/core/days';
import { isKind, ruleOf } from '@middlewater/core/records/kinds';

import type { Address } from './types';

/** Sorts after every month, so whatever reads "this month and on" reads these too. */
export const undated = 'undated';
const longAgo = '0000-00';

export const historyKind = 'replaced-versions';

export const idOf = ({ kind, key }: Address) => `${kind}/${key}`;

export const byId = <One extends Address>(all: readonly One[]) => new Map(all.map((one) => [idOf(one), one]));

export function monthFor({ kind, key, data }: Address & { data: unknown }): string {
  const dayOf = isKind(kind) ? ruleOf(kind).dayOf : undefined;
  if (kind === historyKind && data === null) return longAgo;
  if (!dayOf) return undated;
  if (data !== null) return monthOf(dayOf(data));
  // A tombstone has no day unless its key is one.
  return /^\d{4}-\d\d-\d\d$/.test(key) ? monthOf(key) : longAgo;
}
