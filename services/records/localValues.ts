// Drafts, unfinished practices and this phone's preferences. They are sealed like records, and never synced.
import { createStore } from 'zustand/vanilla';

import { createTurns } from './inTurn';
import type { Vault } from './vault';

const prefix = 'local/';

/** With no vault, the values live only in memory. */
export function createLocalValues(vault?: Vault, stored: Record<string, unknown> = {}) {
  const state = createStore(() => stored);
  const unwritten = new Set<string>();
  const inTurn = createTurns();

  async function write(name: string) {
    if (!vault || !unwritten.delete(name)) return;
    const value = state.getState()[name];
    await (value === undefined ? vault.remove([prefix + name]) : vault.write(prefix + name, value)).catch(
      () => unwritten.add(name),
    );
  }

  /** Writes whatever is only in memory, and says whether all of it is now stored. */
  const flush = () =>
    inTurn(async () => {
      for (const name of [...unwritten]) await write(name);
      return unwritten.size === 0;
    });

  return {
    state,
    flush,
    get: <Value>(name: string) => state.getState()[name] as Value | undefined,
    names: () => Object.keys(state.getState()),

    /** Null removes. Changes made while a write is under way are stored together, straight after it. */
    set(name: string, value: unknown) {
      const { [name]: former, ...others } = state.getState();
      if (former === (value ?? undefined)) return;
      state.setState(value === null || value === undefined ? others : { ...others, [name]: value }, true);
      unwritten.add(name);
      void flush();
    },
  };
}

export type LocalValues = ReturnType<typeof createLocalValues>;

export async function openLocalValues(vault: Vault, names: readonly string[]) {
  const stored = await vault.read(names.filter((name) => name.startsWith(prefix)));
  const values = stored.map(([name, value]) => [name.slice(prefix.length), value]);
  return createLocalValues(vault, Object.fromEntries(values));
}
