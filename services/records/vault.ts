// One account's corner of the phone's storage: JSON values by name, each sealed under that account's key.
import type { Cipher, KeyValueStore } from '@/types/storage';

import { failAs, StoreError } from './StoreError';

const format = 1;
// The one value in the clear, so that an older app can read it whatever else has changed.
const formatKey = 'store/format';

export async function isNewerFormat(storage: KeyValueStore) {
  const [stored] = await storage.getMany([formatKey]).catch(failAs('unreadable'));
  return Number(stored) > format;
}

export const markFormat = (storage: KeyValueStore) =>
  storage.set(formatKey, String(format)).catch(failAs('unwritable'));

export async function eraseVaults(storage: KeyValueStore) {
  const keys = (await storage.keys().catch(failAs('unreadable'))).filter((key) => key.startsWith('store/'));
  if (keys.length > 0) await storage.removeMany(keys).catch(failAs('unwritable'));
}

export function createVault(storage: KeyValueStore, id: string, cipher: Cipher) {
  const prefix = `store/${id}/`;
  const keysOf = (names: readonly string[]) => names.map((name) => prefix + name);
  const changing = new Set<Promise<void>>();
  let closed = false;

  async function change(run: () => Promise<void>) {
    if (closed) throw new StoreError('closed');
    const running = run().catch(failAs('unwritable'));
    changing.add(running);
    await running.finally(() => changing.delete(running));
  }

  async function names() {
    const keys = await storage.keys().catch(failAs('unreadable'));
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function unseal<Value>(wanted: readonly string[]) {
    const keys = keysOf(wanted);
    const sealed = keys.length > 0 ? await storage.getMany(keys).catch(failAs('unreadable')) : [];
    return wanted.map(async (name, index): Promise<[string, Value]> => [
      name,
      JSON.parse(await cipher.open(sealed[index] ?? '', prefix + name)),
    ]);
  }

  return {
    names,

    /** Names and values. Rejects unless every one is there and opens. */
    read: async <Value>(wanted: readonly string[]) =>
      Promise.all(await unseal<Value>(wanted)).catch(failAs('unreadable')),

    /** The values that storage hands over but that will not open. */
    async damaged() {
      const all = await names();
      const opened = await Promise.allSettled(await unseal(all));
      return all.filter((_, index) => opened[index]?.status === 'rejected');
    },

    write: (name: string, value: unknown) =>
      change(async () => storage.set(prefix + name, await cipher.seal(JSON.stringify(value), prefix + name))),

    async remove(unwanted: readonly string[]) {
      if (unwanted.length > 0) await change(() => storage.removeMany(keysOf(unwanted)));
    },

    /** Once this resolves, nothing more reaches storage. */
    async close() {
      closed = true;
      await Promise.allSettled(changing);
    },
  };
}

export type Vault = ReturnType<typeof createVault>;

/** Reads a value that may never have been written. `names` is what the vault holds. */
export async function readOptional<Value>(vault: Vault, names: readonly string[], name: string) {
  const [found] = await vault.read<Value>(names.includes(name) ? [name] : []);
  return found?.[1];
}
