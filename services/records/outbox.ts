// Changes that the server does not have yet: one small value a record, which is also its pending mark.
import { idOf } from './address';
import type { Address, OutboxEntry } from './types';
import type { Vault } from './vault';

const prefix = 'outbox/';
const nameOf = (address: Address) => prefix + idOf(address);

/** In the order that they are sent. */
export const writesOf = (entry: OutboxEntry | undefined) => (entry ? [...entry.earlier, entry.write] : []);

export async function openOutbox(vault: Vault, names: readonly string[]) {
  const entries = new Map(await vault.read<OutboxEntry>(names.filter((name) => name.startsWith(prefix))));

  return {
    get: (address: Address) => entries.get(nameOf(address)),
    all: () => [...entries.values()],

    async put(entry: OutboxEntry) {
      await vault.write(nameOf(entry), entry);
      entries.set(nameOf(entry), entry);
    },

    async remove(addresses: readonly Address[]) {
      await vault.remove(addresses.map(nameOf));
      for (const address of addresses) entries.delete(nameOf(address));
    },
  };
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;
