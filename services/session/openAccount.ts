// A signed-in account at work: its store, its sync, and what is done on launch and on coming to the foreground.
import type { Account, SignedIn } from '@middlewater/core/account';
import { shallow } from 'zustand/vanilla/shallow';

import { calls } from '@/services/api/calls';
import type { Call, Http } from '@/services/api/http';
import { createTurns } from '@/services/records/inTurn';
import { openRecordStore } from '@/services/records/store';
import { StoreError } from '@/services/records/StoreError';
import { readOptional } from '@/services/records/vault';
import { createSync } from '@/services/sync/sync';
import type { DataServices } from '@/types/services';

import { createCredentials, type CredentialListeners } from './credentials';
import type { Keychain } from './keychain';
import { accountName, accountOf, profileOf, type FoundAccount } from './storedAccount';

interface Listeners extends CredentialListeners {
  onAccount(account: Account): void;
  onUnreadable(): void;
}

// Long enough for the first screen to have drawn.
const historyDelayMs = 400;
const reportedZoneName = 'reported-time-zone';

export async function openAccount(
  { vault, names, tokens }: FoundAccount,
  { services, http, keychain }: { services: DataServices; http: Http; keychain: Keychain },
  listeners: Listeners,
) {
  const [store, stored] = await Promise.all([
    openRecordStore(vault, names, services),
    readOptional<Account>(vault, names, accountName),
  ]);
  if (!stored) throw new StoreError('unreadable');
  let account = stored;
  const credentials = createCredentials(http, keychain, tokens, listeners);
  const sync = createSync(store, { send: credentials.send, serverLeadMs: http.serverLeadMs }, services);
  const inTurn = createTurns();
  let stops: (() => void)[] = [];
  let lastStored = stored;

  async function keepAccount(fresh: Account) {
    if (!shallow(account, fresh)) listeners.onAccount((account = fresh));
    await inTurn(async () => {
      const latest = account;
      if (latest !== lastStored) await vault.write(accountName, latest);
      lastStored = latest;
      // A full disk must not undo a purchase. The next answer tries the write again.
    }).catch(() => undefined);
  }

  async function askAccount(call: Call<Account>) {
    const before = account;
    const answer = await credentials.send(call);
    // A slow answer from before a purchase must not take premium away again.
    if (call.method !== 'GET' || account === before) await keepAccount(answer);
    return account;
  }

  /** A phone reports only a change in its own zone, so two phones in two zones don't take turns. */
  async function reportTimeZone() {
    const timezone = services.clock.timeZone();
    if (store.local.get(reportedZoneName) === timezone) return;
    await store.saveProfile({ timezone });
    store.local.set(reportedZoneName, timezone);
  }

  /** Whatever fails here is tried again at the next foreground. */
  const wake = () =>
    void Promise.allSettled([reportTimeZone(), askAccount(calls.account()), store.local.flush(), sync.now()]);

  return {
    store,
    sync,
    credentials,
    askAccount,
    account: () => account,

    begin() {
      // A failure shows in the store's state.
      const timer = setTimeout(() => store.whenWhole().catch(() => undefined), historyDelayMs);
      stops = [
        () => clearTimeout(timer),
        store.state.subscribe(({ history }) => history === 'unreadable' && listeners.onUnreadable()),
        sync.watch(),
        services.onForeground(wake),
      ];
      void services.whenPainted().then(() => stops.length > 0 && wake());
    },

    /**
     * Takes a fresh sign-in to the same address. After a restore its account may be a new one. That account has
     * its own epoch, so sync is reset and sends it everything.
     */
    async renew({ user, accessToken, refreshToken }: SignedIn) {
      await credentials.replace({ accessToken, refreshToken });
      await Promise.allSettled([keepAccount(accountOf(user)), store.keepSignInProfile(profileOf(user))]);
      void sync.now();
    },

    async close() {
      for (const stop of stops.splice(0)) stop();
      credentials.forget();
      await vault.close();
    },
  };
}

export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;
