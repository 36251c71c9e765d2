// Words typed into a crisis skill while the app was locked are only in memory, where the lock screen can
// reach them. Unlocking moves them into the account.
import type { LocalValues } from '@/services/records/localValues';

const isCollection = (value: unknown): value is object => typeof value === 'object' && !Array.isArray(value);

/** Whoever typed them had not unlocked the app, so they replace nothing that the account has. */
export function takeIn(memory: LocalValues, local: LocalValues) {
  for (const name of memory.names()) {
    const [typed, kept] = [memory.get(name), local.get(name)];
    local.set(name, isCollection(typed) && isCollection(kept) ? { ...typed, ...kept } : (kept ?? typed));
    memory.set(name, null);
  }
}
