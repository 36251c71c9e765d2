// Works out the write that an edit makes: what it builds on, and what must reach the server before it.
import { isKind, ruleOf } from '@middlewater/core/records/kinds';
import { longestLineage, type Revision } from '@middlewater/core/records/wire';

import type { Address, OutboxEntry, QueuedWrite, ReplicaRecord } from './types';

/** What an editor started from. It is plain JSON: keep it with the draft, and hand it back unread. */
export interface Base {
  version: number;
  /** The revision on show and those that it replaced, newest last. */
  lineage: string[];
  updatedAt?: string;
  /** The ids of the entry's Replaced versions. */
  history: string[];
  /** The record's page was not loaded, so the editor may have opened empty over a record that exists. */
  unread?: boolean;
}

interface Layered {
  queued: OutboxEntry | undefined;
  stored: ReplicaRecord | undefined;
}

export function ancestry({ queued, stored }: Layered): Omit<Base, 'history'> {
  const shown = queued?.write ?? stored;
  if (!shown) return { version: 0, lineage: [] };
  return {
    version: queued?.write.baseVersion ?? stored?.version ?? 0,
    lineage: [...(shown.supersedes ?? []), shown.mutationId],
    updatedAt: shown.updatedAt,
  };
}

/**
 * The first write in line may be with the server already, so it is repeated. A deletion takes history with it,
 * and another phone's revision is not ours to drop. Any other write gives way to the edit that follows it.
 */
function stillToSend({ kind, earlier, write }: OutboxEntry): QueuedWrite[] {
  const deletesHistory = write.data === null && isKind(kind) && ruleOf(kind).keepsLoser;
  return earlier.length === 0 || deletesHistory || !write.writtenHere ? [...earlier, write] : earlier;
}

const newestOf = (ids: string[]) => [...new Set(ids.reverse())].slice(0, longestLineage).reverse();

export function revise(
  { kind, key, data, mutationId, now }: Address & Pick<Revision, 'data' | 'mutationId'> & { now: number },
  base: Base,
  layered: Layered,
): OutboxEntry {
  const { queued, stored } = layered;
  // A phone never disagrees with itself: an edit follows on from its own last save, whenever the editor opened.
  const followsOwn = queued ? queued.write.writtenHere : stored?.writtenHere && !base.unread;
  const parent = followsOwn ? ancestry(layered) : base;
  const earlier = queued ? stillToSend(queued) : [];

  const seen = [...base.lineage, ...parent.lineage, ...(data === null ? base.history : [])];
  const isInLine = (id: string) => earlier.some((write) => write.mutationId === id);
  // The write will meet those still in line, so a long run of offline edits must not push them out.
  const supersedes = newestOf([...seen, ...seen.filter(isInLine)]);

  // An edit is later than what it edits, even on a clock that has been set back.
  const stamp = Math.max(now, parent.updatedAt ? Date.parse(parent.updatedAt) + 1 : now);
  const updatedAt = new Date(stamp).toISOString();
  return {
    kind,
    key,
    earlier,
    write: { mutationId, baseVersion: parent.version, updatedAt, data, supersedes, writtenHere: true },
  };
}
