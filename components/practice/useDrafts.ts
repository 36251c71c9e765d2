// The unfinished practices, by skill, or chain analyses, by day.
import { useLocalValue } from '@/components/data/useLocalValue';
import { useToday } from '@/components/data/useToday';
import {
  draftsName,
  isWorthKeeping,
  underWayIn,
  type Draft,
  type DraftKind,
  type Drafts,
} from '@/services/practice/draft';

export function useDrafts(kind: DraftKind) {
  const [stored, store] = useLocalValue<Drafts>(draftsName(kind));
  const today = useToday();
  const kept = Object.entries(stored ?? {}).filter(([, draft]) => isWorthKeeping(draft, today));

  /** Null discards it. */
  function keep(key: string, draft: Draft | null) {
    const all = kept.filter(([other]) => other !== key).concat(draft ? [[key, draft]] : []);
    store(all.length > 0 ? Object.fromEntries(all) : null);
  }

  return { drafts: new Map(kept), underWay: underWayIn(stored, today), keep };
}
