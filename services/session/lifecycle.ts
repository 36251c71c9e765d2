// Which state the phone is in, and the moves between them: opening the account, closing it and wiping it.
import type { Account } from '@middlewater/core/account';
import { createStore } from 'zustand/vanilla';

import type { Http } from '@/services/api/http';
import { createTurns } from '@/services/records/inTurn';
import { createLocalValues, type LocalValues } from '@/services/records/localValues';
import type { RecordStore } from '@/services/records/store';
import { StoreError } from '@/services/records/StoreError';
import { isNewerFormat } from '@/services/records/vault';
import type { Sync } from '@/services/sync/sync';
import type { DataServices } from '@/types/services';

import type { Keychain } from './keychain';
import { openAccount, type OpenAccount } from './openAccount';
import { createStoredAccount } from './storedAccount';

export type SessionStatus =
  'starting' | 'signedOut' | 'signedIn' | 'keychainLocked' | 'unreadable' | 'newerStore';

export interface SessionState {
  status: SessionStatus;
  /** The server's last word on the account. This, the store and sync are null unless signed in. */
  account: Account | null;
  store: RecordStore | null;
  sync: Sync | null;
  /** The session has expired. Everything but syncing still works. */
  needsCode: boolean;
  /** Stands in for `store.local` where there is no store. Nothing in it is written anywhere. */
  memory: LocalValues;
}

const keychainRetryMs = 2_000;
const nobody = { account: null, store: null, sync: null, needsCode: false };

export function createLifecycle(services: DataServices, http: Http, keychain: Keychain) {
  const state = createStore<SessionState>(() => ({
    status: 'starting',
    ...nobody,
    memory: createLocalValues(),
  }));
  const stored = createStoredAccount(services, keychain);
  const wipeListeners = new Set<() => unknown>();
  const inTurn = createTurns();
  let opened: OpenAccount | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function close(status: SessionStatus) {
    clearTimeout(retryTimer);
    const closing = opened?.close();
    opened = undefined;
    state.setState({ status, ...nobody, ...(closing && { memory: createLocalValues() }) });
    await closing;
  }

  async function wipe() {
    await stored.erase(() => close('signedOut'));
    await Promise.allSettled([...wipeListeners].map(async (listener) => listener()));
  }

  async function openStored() {
    if (await isNewerFormat(services.storage)) return close('newerStore');
    const found = await stored.find();
    if (!found) return close('signedOut');

    // If a wipe fails, the next call to the server brings the same answer and another try.
    const whileOpen = (task: () => Promise<void>) => () =>
      void inTurn(async () => opened === account && task()).catch(() => undefined);
    const account: OpenAccount = await openAccount(
      found,
      { services, http, keychain },
      {
        onAccount: (fresh) => opened === account && state.setState({ account: fresh }),
        onExpired: (needsCode) => opened === account && state.setState({ needsCode }),
        onAccountDeleted: whileOpen(wipe),
        onUnreadable: whileOpen(() => close('unreadable')),
      },
    );
    opened = account;
    const { store, sync } = account;
    state.setState({ status: 'signedIn', account: account.account(), store, sync, needsCode: !found.tokens });
    account.begin();
  }

  /** Never rejects: the outcome is the status. */
  async function open() {
    if (opened) return;
    try {
      await openStored();
    } catch (error) {
      const isLocked = error instanceof StoreError && error.code === 'keychain';
      await close(isLocked ? 'keychainLocked' : 'unreadable');
      if (isLocked) retryTimer = setTimeout(() => void inTurn(open), keychainRetryMs);
    }
  }

  /** `open`, `close` and `wipe` must each run in a turn. */
  return { state, stored, wipeListeners, inTurn, open, close, wipe, opened: () => opened };
}
