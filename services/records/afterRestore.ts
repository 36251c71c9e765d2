// What a phone must tell a server that has been restored from a backup.
import { supersedes } from '@middlewater/core/records/merge';
import type { Revision, ServerRecord } from '@middlewater/core/records/wire';

import { byId, historyKind, idOf } from './address';
import type { Layers } from './layers';
import { writesOf, type Outbox } from './outbox';
import type { Address, OutboxEntry, QueuedWrite } from './types';

const isAmong = (revision: Revision, others: (Revision | undefined)[]) =>
  others.some((other) => other && (other.mutationId === revision.mutationId || supersedes(other, revision)));

/** It goes ahead of any edit that is waiting, and that edit stays on show. */
function firstInLine(outbox: Outbox, { kind, key }: Address, write: QueuedWrite): OutboxEntry {
  const queued = outbox.get({ kind, key });
  return queued ? { ...queued, earlier: [write, ...queued.earlier] } : { kind, key, write, earlier: [] };
}

/** Whatever this phone holds that is not among everything that the server has. */
export function writesToRepeat({ outbox, replica }: Layers, everything: readonly ServerRecord[]) {
  const onServer = byId(everything);
  return replica.all().flatMap((held) => {
    if (isAmong(held, [onServer.get(idOf(held)), ...writesOf(outbox.get(held))])) return [];
    const { kind, key, version, seenHere, ...revision } = held;
    return firstInLine(outbox, held, { ...revision, baseVersion: 0 });
  });
}

/** A phone that never heard of a deletion can send the deleted revision again. One that did deletes it again. */
export function deletionsToRepeat(
  { outbox, replica }: Layers,
  pulled: readonly ServerRecord[],
  uuid: () => string,
) {
  return pulled.flatMap((record) => {
    const tombstone = replica.get({ kind: historyKind, key: record.mutationId });
    const hasReturned = tombstone?.data === null && record.data !== null && record.kind !== historyKind;
    if (!hasReturned || isAmong(record, writesOf(outbox.get(record)))) return [];
    return firstInLine(outbox, record, {
      mutationId: uuid(),
      baseVersion: record.version,
      updatedAt: tombstone.updatedAt,
      data: null,
      supersedes: [record.mutationId],
    });
  });
}
