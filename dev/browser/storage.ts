// A browser's stand-ins for the phone's storage and keychain.
import type { KeyValueStore, SecretStore } from '@/types/storage';
import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

const values = createStore('middlewater', 'values');

export const storage: KeyValueStore = {
  keys: () => keys<string>(values),
  getMany: async (names) =>
    (await getMany<string | undefined>([...names], values)).map((value) => value ?? null),
  set: (name, value) => set(name, value, values),
  removeMany: (names) => delMany([...names], values),
};

export const secrets: SecretStore = {
  get: async (name) => localStorage.getItem(`keychain:${name}`),
  set: async (name, value) => localStorage.setItem(`keychain:${name}`, value),
  remove: async (name) => localStorage.removeItem(`keychain:${name}`),
};
