// Saving and deleting. Each is one write to the outbox, and resolves once that write has finished.
import { checkRecord, type DataOf, type Kind } from '@middlewater/core/records/kinds';
import type { Revision } from '@middlewater/core/records/wire';

import { historyKind, monthFor } from './address';
import type { Layers } from './layers';
import { ancestry, revise, type Base } from './revise';
import { StoreError } from './StoreError';
import type { Address } from './types';
import { knownFields, withoutUnknownFields, withUnknownFields } from './unknownFields';

/** Fields that only a newer app knows pass unchecked. */
export function validated(kind: Kind, key: string, data: unknown) {
  const schema = knownFields(kind, key, data);
  const checked = checkRecord(kind, key, withoutUnknownFields(schema, data));
  if (!checked.success) throw new StoreError('invalid', checked);
  return withUnknownFields(schema, data, checked.data);
}

export function createEdits(layers: Layers, uuid: () => string, serverNow: () => number) {
  const { outbox, replica, view, state, inTurn, change } = layers;
  const layered = (address: Address) => ({ queued: outbox.get(address), stored: replica.get(address) });

  function baseOf(kind: Kind, key: string): Base {
    const history = view.replacedVersions(kind, key).map(({ id }) => id);
    const unread = !view.current({ kind, key }) && !layers.isLoaded(monthFor({ kind, key, data: null }));
    return { ...ancestry(layered({ kind, key })), history, ...(unread && { unread }) };
  }

  /** A version that came after the editor opened is deleted only if the person has looked at it. */
  function withHistory(kind: Kind, key: string, base: Base): Base {
    const seenSince = view.replacedVersions(kind, key).flatMap(({ id, seen }) => (seen ? id : []));
    const history = [...base.history, ...seenSince];
    const earlierWordings = history.flatMap(
      (id) => replica.get({ kind: historyKind, key: id })?.supersedes ?? [],
    );
    return { ...base, history, lineage: [...earlierWordings, ...base.lineage] };
  }

  async function edit(kind: Kind, key: string, edited: unknown, base: Base) {
    const checked = validated(kind, key, edited);
    const isOfUnreadRecord = !view.current({ kind, key }) && (checked === null || base.lineage.length > 0);
    if (isOfUnreadRecord && !layers.isWhole()) await layers.whenWhole();

    await inTurn(async () => {
      const former = view.current({ kind, key })?.data;
      const data = withUnknownFields(knownFields(kind, key, checked), former, checked) as Revision['data'];
      const entry = revise(
        { kind, key, data, mutationId: uuid(), now: serverNow() },
        data === null ? withHistory(kind, key, base) : base,
        layered({ kind, key }),
      );
      await change([{ kind, key, data }], () => outbox.put(entry));
    });
    state.setState(({ edits }) => ({ edits: edits + 1 }));
  }

  return {
    baseOf,

    /** With no base, the edit is of what is on show now. Rejects with a StoreError. */
    save: <K extends Kind>(kind: K, key: string, data: DataOf<K>, base = baseOf(kind, key)) =>
      edit(kind, key, data, base),

    /** Deletes the record and its history. */
    remove: (kind: Kind, key: string, base = baseOf(kind, key)) => edit(kind, key, null, base),

    /** Ends the entry's 'conflict' state on this phone. */
    markHistorySeen(kind: Kind, key: string) {
      const unseen = view.replacedVersions(kind, key).filter(({ seen }) => !seen);
      return inTurn(() => {
        const marked = unseen
          .flatMap(({ id }) => replica.get({ kind: historyKind, key: id }) ?? [])
          .map((record) => ({ ...record, seenHere: true }));
        return change(marked, () => replica.put(marked));
      });
    },
  };
}

export type Edits = ReturnType<typeof createEdits>;
