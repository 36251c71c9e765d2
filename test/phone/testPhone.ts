// A phone in memory, with a switch for each way that a phone fails. Its storage outlives a kill of the app.
import { createSession } from '@/services/session/session';
import type { DataServices, HourCycle } from '@/types/services';

import { nodeCrypto } from './nodeCrypto';

function createSignal() {
  const listeners = new Set<() => void>();
  return {
    listen(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    fire: () => [...listeners].forEach((listener) => listener()),
  };
}

const noNetwork = () => Promise.reject(new TypeError('Network request failed'));

export function createTestPhone(given: Partial<Pick<DataServices, 'apiUrl' | 'fetch' | 'crypto'>> = {}) {
  const stored = new Map<string, string>();
  const keychain = new Map<string, string>();
  const online = createSignal();
  const foreground = createSignal();
  const time = { now: () => new Date('2027-01-15T12:00:00Z'), zone: 'UTC', hourCycle: 24 as HourCycle };
  const traffic = { read: [] as string[], written: [] as { key: string; bytes: number }[] };
  const faults = {
    offline: false,
    diskFull: false,
    readsFail: false,
    keychainLocked: false,
    /** After this many more writes, one fails. */
    writesUntilFailure: Infinity,
    /** After this many more writes, the app is killed. */
    writesUntilKill: Infinity,
  };

  /** One run of the app. Once it is killed, nothing that it still tries has any effect. */
  function createRun() {
    const run = { isAlive: true };
    function check(fault: boolean, message: string) {
      if (!run.isAlive || fault) throw new Error(run.isAlive ? message : 'The app was killed');
    }
    function write(fault: boolean, message: string, apply: () => unknown) {
      check(fault, message);
      if (faults.writesUntilKill-- === 0) run.isAlive = false;
      check(faults.writesUntilFailure-- === 0, 'I/O error');
      apply();
    }
    const services: DataServices = {
      apiUrl: given.apiUrl ?? 'https://api.test',
      crypto: given.crypto ?? nodeCrypto,
      clock: { now: () => time.now(), timeZone: () => time.zone, hourCycle: () => time.hourCycle },
      whenPainted: async () => undefined,
      onOnline: online.listen,
      onForeground: foreground.listen,
      fetch: (url, init) =>
        (faults.offline || !run.isAlive ? noNetwork : (given.fetch ?? noNetwork))(url, init),
      storage: {
        async keys() {
          check(faults.readsFail, 'I/O error');
          return [...stored.keys()];
        },
        async getMany(keys) {
          check(faults.readsFail, 'I/O error');
          traffic.read.push(...keys);
          return keys.map((key) => stored.get(key) ?? null);
        },
        async set(key, value) {
          write(faults.diskFull, 'database or disk is full', () => stored.set(key, value));
          traffic.written.push({ key, bytes: key.length + value.length });
        },
        removeMany: async (keys) => write(false, '', () => keys.forEach((key) => stored.delete(key))),
      },
      secrets: {
        async get(name) {
          check(faults.keychainLocked, 'The keychain is locked');
          return keychain.get(name) ?? null;
        },
        set: async (name, value) => write(faults.keychainLocked, 'Locked', () => keychain.set(name, value)),
        remove: async (name) => write(faults.keychainLocked, 'Locked', () => keychain.delete(name)),
      },
    };
    return Object.assign(run, { services, session: createSession(services) });
  }

  let run = createRun();

  function whenSignedIn<Part extends 'store' | 'sync'>(part: Part) {
    const state = run.session.state.getState();
    const found = state[part];
    if (!found) throw new Error(`The phone has no ${part}: it is ${state.status}.`);
    return found;
  }

  const phone = {
    stored,
    keychain,
    faults,
    time,
    traffic,
    comeOnline: online.fire,
    comeToForeground: foreground.fire,
    get services() {
      return run.services;
    },
    get session() {
      return run.session;
    },
    get state() {
      return run.session.state.getState();
    },
    get store() {
      return whenSignedIn('store');
    },
    get sync() {
      return whenSignedIn('sync');
    },
    get isAlive() {
      return run.isAlive;
    },

    kill() {
      run.isAlive = false;
      void run.session.stop();
    },

    /** Starts the app, killing it first if it is running. */
    async launch() {
      phone.kill();
      run = createRun();
      await run.session.start();
    },
  };
  return phone;
}
