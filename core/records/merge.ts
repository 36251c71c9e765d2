// Decides what happens when a write meets the record that is already stored.
import { ruleOf, type Kind } from './kinds';
import type { Revision, Write } from './wire';

export interface Outcome {
  writeStands: boolean;
  /** The revision to keep as a Replaced version. */
  loser: Revision | null;
}

export const supersedes = (newer: Revision, older: Revision) =>
  newer.supersedes?.includes(older.mutationId) ?? false;

function isLater(one: Revision, other: Revision) {
  const lead = Date.parse(one.updatedAt) - Date.parse(other.updatedAt);
  return lead === 0 ? one.mutationId > other.mutationId : lead > 0;
}

export function merge(
  kind: Kind,
  stored: (Revision & { version: number }) | undefined,
  write: Write,
): Outcome {
  const { winner, keepsLoser } = ruleOf(kind);
  if (!stored) return { writeStands: true, loser: null };
  // Such a record never changes, but it can be deleted, and then it stays deleted.
  if (winner === 'stored') return { writeStands: write.data === null && stored.data !== null, loser: null };
  // An account that is made again after a restore counts from 1, so a version number can match by chance.
  const isPlainEdit = write.supersedes ? supersedes(write, stored) : write.baseVersion === stored.version;
  if (isPlainEdit) return { writeStands: true, loser: null };
  if (supersedes(stored, write)) return { writeStands: false, loser: null };

  const writeStands = isLater(write, stored) === (winner === 'later');
  const loser = writeStands ? stored : write;
  return { writeStands, loser: keepsLoser && loser.data !== null ? loser : null };
}
