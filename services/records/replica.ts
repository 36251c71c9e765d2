// The phone's copy of the server's records, in small pages named `page/<kind>/<month>/<part>`.
import { idOf, monthFor } from './address';
import type { Address, ReplicaRecord } from './types';
import type { Vault } from './vault';

const prefix = 'page/';
const closedAtBytes = 16 * 1024;
// Edits may swell a closed page this far. Beyond it, the edited record moves out.
const fullAtBytes = 24 * 1024;

type Page = ReadonlyMap<string, ReplicaRecord>;

const encoder = new TextEncoder();
const bytesOf = (value: unknown) => (value ? encoder.encode(JSON.stringify(value)).length : 0);
const shelfOf = (pageName: string) => pageName.slice(0, pageName.lastIndexOf('/') + 1);

export const isPage = (name: string) => name.startsWith(prefix);
export const monthOfPage = (name: string) => name.split('/').at(-2) ?? '';

export function createReplica(vault: Vault, names: readonly string[]) {
  const pages = new Map<string, Page>();
  const homes = new Map<string, string>();
  // Pages that still hold the old copy of a record that moved.
  const untidy = new Set<string>();
  const lastParts = new Map<string, number>();
  for (const name of names.filter(isPage)) {
    const shelf = shelfOf(name);
    lastParts.set(shelf, Math.max(lastParts.get(shelf) ?? 0, Number(name.slice(shelf.length))));
  }

  const get = (address: Address) => pages.get(homes.get(idOf(address)) ?? '')?.get(address.key);

  function settleIn(name: string, record: ReplicaRecord) {
    const id = idOf(record);
    const former = homes.get(id);
    if (former && former !== name) untidy.add(former);
    homes.set(id, name);
  }

  /** The pages that would hold these records. */
  function lay(records: readonly ReplicaRecord[]) {
    const drafts = new Map<
      string,
      { page: Map<string, ReplicaRecord>; bytes: number; added: ReplicaRecord[] }
    >();

    function fit(name: string, record: ReplicaRecord, mostBytes: number) {
      const kept = pages.get(name);
      const draft = drafts.get(name) ?? {
        page: new Map(kept),
        bytes: bytesOf(kept && [...kept.values()]),
        added: [],
      };
      const former = draft.page.get(record.key);
      const bytes = draft.bytes + bytesOf(record) - bytesOf(former);
      if (bytes > mostBytes && draft.page.size > (former ? 1 : 0)) return false;
      draft.page.set(record.key, record);
      draft.added.push(record);
      drafts.set(name, { ...draft, bytes });
      return true;
    }

    for (const record of records) {
      const shelf = `${prefix}${record.kind}/${monthFor(record)}/`;
      const home = homes.get(idOf(record));
      if (home && (record.data === null || shelfOf(home) === shelf) && fit(home, record, fullAtBytes))
        continue;
      let part = lastParts.get(shelf) ?? 0;
      while (!fit(shelf + part, record, closedAtBytes)) part += 1;
      lastParts.set(shelf, part);
    }
    return drafts;
  }

  const residents = (name: string) =>
    [...(pages.get(name)?.values() ?? [])].filter((record) => homes.get(idOf(record)) === name);

  function hold(name: string, records: readonly ReplicaRecord[]) {
    pages.set(name, new Map(records.map((record) => [record.key, record])));
  }

  async function write(name: string, records: readonly ReplicaRecord[]) {
    await (records.length > 0 ? vault.write(name, records) : vault.remove([name]));
    hold(name, records);
  }

  return {
    get,
    all: () => [...pages.keys()].flatMap(residents),

    /** Reads pages into memory, and gives their records. */
    async load(pageNames: readonly string[]) {
      const loaded = await vault.read<ReplicaRecord[]>(pageNames);
      for (const [name, records] of loaded) {
        hold(name, records);
        for (const record of records) {
          if ((get(record)?.version ?? 0) > record.version) untidy.add(name);
          else settleIn(name, record);
        }
      }
      return loaded.flatMap(([, records]) => records);
    },

    /** Their pages must be loaded. A record that moves is written to its new page before it leaves the old. */
    async put(records: readonly ReplicaRecord[]) {
      for (const [name, { page, added }] of lay(records)) {
        await write(name, [...page.values()]);
        for (const record of added) settleIn(name, record);
      }
      for (const name of untidy) {
        await write(name, residents(name));
        untidy.delete(name);
      }
    },
  };
}

export type Replica = ReturnType<typeof createReplica>;
