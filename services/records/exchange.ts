// The store's side of sync: what is waiting to go, and what to do with the server's answers.
import type { ServerRecord } from '@middlewater/core/records/wire';

import { byId } from './address';
import { deletionsToRepeat, writesToRepeat } from './afterRestore';
import type { Layers } from './layers';
import { writesOf } from './outbox';
import type { Address, OutboxEntry, QueuedWrite, ReplicaRecord } from './types';
import type { Vault } from './vault';

export const bookmarkName = 'sync';

export interface Bookmark {
  cursor: string | null;
  /** Null until the first download has finished. */
  lastSyncedAt: string | null;
  serverLeadMs: number;
}

const shown = ({ kind, key, write }: OutboxEntry) => ({ kind, key, data: write.data });

export function createExchange(
  vault: Vault,
  layers: Layers,
  uuid: () => string,
  stored: Bookmark | undefined,
) {
  const { outbox, replica, inTurn, change } = layers;
  let bookmark = stored ?? { cursor: null, lastSyncedAt: null, serverLeadMs: 0 };

  const putAll = (entries: OutboxEntry[]) =>
    change(entries.map(shown), async () => {
      for (const entry of entries) await outbox.put(entry);
    });

  function withMarks(record: ServerRecord): ReplicaRecord {
    const held = replica.get(record);
    const writtenHere = [held, ...writesOf(outbox.get(record))].some(
      (revision) => revision?.writtenHere && revision.mutationId === record.mutationId,
    );
    return { ...record, ...(writtenHere && { writtenHere }), ...(held?.seenHere && { seenHere: true }) };
  }

  function isNews(record: ServerRecord) {
    const held = replica.get(record);
    return held?.version !== record.version || held.mutationId !== record.mutationId;
  }

  /** Takes these writes out of line. A newer revision of the same record stays pending. */
  async function dequeue(done: ReadonlySet<QueuedWrite>) {
    const isDone = (write: QueuedWrite) => done.has(write);
    const finished = outbox.all().filter((entry) => writesOf(entry).every(isDone));
    await change(finished.map(shown), () => outbox.remove(finished));
    const advanced = outbox.all().filter(({ earlier }) => earlier.some(isDone));
    await putAll(
      advanced.map((entry) => ({ ...entry, earlier: entry.earlier.filter((one) => !isDone(one)) })),
    );
  }

  return {
    bookmark: () => bookmark,
    keepTotals: layers.keepTotals,

    keepBookmark: (changed: Partial<Bookmark>) =>
      inTurn(async () => {
        await vault.write(bookmarkName, { ...bookmark, ...changed });
        bookmark = { ...bookmark, ...changed };
      }),

    /** The next write of each changed record. */
    waiting: () =>
      outbox.all().map(({ kind, key, earlier, write, refusal }) => ({
        kind,
        key,
        write: earlier[0] ?? write,
        isRefused: earlier.length === 0 && refusal !== undefined,
      })),

    /** Takes the very objects that `waiting` gave. An id would not do: one deletion's tombstones all share it. */
    markSynced: (writes: ReadonlySet<QueuedWrite>) => inTurn(() => dequeue(writes)),

    /** A refused write that has been edited since makes way for that edit. */
    markRefused: (address: Address, write: QueuedWrite, refusal: string) =>
      inTurn(() => {
        const entry = outbox.get(address);
        return entry?.write === write ? putAll([{ ...entry, refusal }]) : dequeue(new Set([write]));
      }),

    /** Stores pulled records. Of two with one address, the later in the list stands. */
    async absorb(records: readonly ServerRecord[]) {
      if (records.length === 0) return;
      await layers.whenWhole();
      await inTurn(async () => {
        const news = [...byId(records).values()].filter(isNews).map(withMarks);
        await putAll(deletionsToRepeat(layers, news, uuid));
        await change(news, () => replica.put(news));
      });
    },

    holdsRecords: () => layers.whenWhole().then(() => replica.all().length > 0),

    /** Given all that the server has, queues whatever this phone holds that is not among it. */
    async queueMissing(everything: readonly ServerRecord[]) {
      await layers.whenWhole();
      await inTurn(() => putAll(writesToRepeat(layers, everything)));
    },
  };
}

export type Exchange = ReturnType<typeof createExchange>;
