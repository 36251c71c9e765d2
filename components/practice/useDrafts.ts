// The unfinished practices, by skill, or chain analyses, by day.
import { useLocalValue } from '@/components/data/useLocalValue';
import { useToday } from '@/components/data/useToday';
import { isUnderWay, isWorthKeeping, type Draft } from '@/services/practice/draft';

export type DraftKind = 'practices' | 'chains';

export function useDrafts(kind: DraftKind) {
  // One value holds them all: its name is stored in the clear, where a skill or a day would say too much.
  const [stored, store] = useLocalValue<Record<string, Draft>>(`unfinished-${kind}`);
  const today = useToday();
  const kept = Object.entries(stored ?? {}).filter(([, draft]) => isWorthKeeping(draft, today));

  /** Null discards it. */
  function keep(key: string, draft: Draft | null) {
    const all = kept.filter(([other]) => other !== key).concat(draft ? [[key, draft]] : []);
    store(all.length > 0 ? Object.fromEntries(all) : null);
  }

  return {
    drafts: new Map(kept),
    /** Those worth offering to continue, the one touched last first. */
    underWay: new Map(kept.filter(([, draft]) => isUnderWay(draft)).reverse()),
    keep,
  };
}
