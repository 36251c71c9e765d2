// Lays the outbox over the replica, and works out each record's sync state and history.
import { isKind, ruleOf, type DataOf, type Kind } from '@middlewater/core/records/kinds';

import { historyKind } from './address';
import { writesOf, type Outbox } from './outbox';
import type { Replica } from './replica';
import { createShelves } from './shelves';
import type { Address, Held, Replaced, SyncState } from './types';

export function createView(outbox: Outbox, replica: Replica) {
  const shelves = createShelves();

  /** The revision on show, which may be a deletion. */
  const current = (address: Address) => outbox.get(address)?.write ?? replica.get(address);

  /** The Replaced versions that go with a deletion which the server has yet to get. */
  const goingWith = (address: Address) =>
    writesOf(outbox.get(address)).flatMap(({ data, supersedes = [] }) => (data === null ? supersedes : []));

  /** Newest first. With no key, those of every entry of the kind, deleted entries too. */
  function replacedVersions<K extends Kind>(kind: K, key?: string): Replaced<K>[] {
    return shelves
      .list(historyKind)
      .filter(({ data }) => data.kind === kind && (key === undefined || data.key === key))
      .map(({ key: id, data: version }) => ({
        id,
        key: version.key,
        data: version.data as DataOf<K>,
        updatedAt: version.updatedAt,
        seen: replica.get({ kind: historyKind, key: id })?.seenHere ?? false,
      }))
      .sort((one, other) => Date.parse(other.updatedAt) - Date.parse(one.updatedAt));
  }

  function syncStateOf(kind: Kind, key: string): SyncState {
    const entry = outbox.get({ kind, key });
    if (entry) return entry.refusal === undefined ? 'pending' : 'refused';
    const hasUnseen = ruleOf(kind).keepsLoser && replacedVersions(kind, key).some(({ seen }) => !seen);
    return hasUnseen ? 'conflict' : 'synced';
  }

  function heldAt<K extends Kind>(kind: K, key: string): Held<K> | undefined {
    const revision = current({ kind, key });
    if (!revision?.data) return undefined;
    const { data, updatedAt } = revision;
    const held = { key, data: data as DataOf<K>, updatedAt, syncState: syncStateOf(kind, key) };
    return held.syncState === 'refused' ? { ...held, refusal: outbox.get({ kind, key })?.refusal } : held;
  }

  /** Gives the entry whose history this changes. */
  function refreshVersion(id: string): Address[] {
    const held = heldAt(historyKind, id);
    const entry = (held ?? shelves.get(historyKind, id))?.data;
    if (!entry) return [];
    shelves.set(historyKind, id, goingWith(entry).includes(id) ? undefined : held);
    return [entry];
  }

  function refreshRecord({ kind, key }: Address) {
    if (!isKind(kind) || kind === historyKind) return;
    const [former, held] = [shelves.get(kind, key), heldAt(kind, key)];
    const isSame =
      former?.data === held?.data &&
      former?.syncState === held?.syncState &&
      former?.refusal === held?.refusal;
    if (!isSame) shelves.set(kind, key, held);
  }

  return {
    shelves,
    current,
    replacedVersions,

    /** Call it after either layer has changed. History comes first, since sync states depend on it. */
    refresh(changed: readonly Address[]) {
      const versions = changed.flatMap((one) => (one.kind === historyKind ? one.key : goingWith(one)));
      versions.flatMap(refreshVersion).concat(changed).forEach(refreshRecord);
    },
  };
}
