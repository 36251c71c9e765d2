// Signing in and out, and the account. Actions reject with an ApiError or a StoreError, both fit to show.
import { codeAnswer, codeRequest } from '@middlewater/core/account';
import type { z } from 'zod';

import { ApiError, hasCode } from '@/services/api/ApiError';
import { calls } from '@/services/api/calls';
import { bearer, createHttp } from '@/services/api/http';
import { discardDamage } from '@/services/records/store';
import { StoreError } from '@/services/records/StoreError';
import type { DataServices } from '@/types/services';

import { createCredentials } from './credentials';
import { createKeychain } from './keychain';
import { createLifecycle } from './lifecycle';
import { accountName, type FoundAccount } from './storedAccount';

function cleaned<Value>(schema: z.ZodType<Value>, typed: unknown) {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new ApiError('invalid', error.issues[0]?.message ?? error.message);
  return data;
}

export function createSession(services: DataServices) {
  const http = createHttp(services);
  const keychain = createKeychain(services.secrets);
  const lifecycle = createLifecycle(services, http, keychain);
  const { state, stored, inTurn, open, wipe, opened } = lifecycle;

  function signedIn() {
    const account = opened();
    if (!account) throw new ApiError('unauthorized', 'Please sign in first.');
    return account;
  }

  const start = () => inTurn(open);
  const refreshAccount = async () => signedIn().askAccount(calls.account());

  async function checkMayRenew(email: string) {
    const own = signedIn().account().email;
    if (email !== own) {
      throw new ApiError(
        'invalid',
        `This phone is signed in as ${own}. Sign out first to use another address.`,
      );
    }
    // The records of an account that was deleted elsewhere must be wiped, and not sent to a new one.
    await refreshAccount().catch((error: unknown) => {
      if (hasCode(error, 'account_deleted')) return inTurn(wipe);
      if (!hasCode(error, 'unauthorized')) throw error;
    });
  }

  async function mend({ vault, tokens }: FoundAccount) {
    const unheard = { onExpired() {}, onAccountDeleted() {} };
    await vault.read([accountName]).catch(async () => {
      const { send } = createCredentials(http, keychain, tokens, unheard);
      await vault.write(accountName, await send(calls.account()));
    });
    await discardDamage(vault);
  }

  return {
    state,
    start,
    retry: start,
    /** Closes the account and ends every timer. Nothing is erased, and `start` opens it again. */
    stop: () => inTurn(() => lifecycle.close('starting')),
    refreshAccount,
    postReceipt: async (receipt: string) => signedIn().askAccount(calls.purchase(receipt)),

    async requestCode(email: string) {
      await http.send(calls.requestCode(cleaned(codeRequest, { email }).email));
    },

    /** Signs in, or renews the open account's session. */
    async verifyCode(typedEmail: string, typedCode: string) {
      const { email, code } = cleaned(codeAnswer, { email: typedEmail, code: typedCode });
      await start();
      if (opened()) await checkMayRenew(email);
      const answer = await http.send(calls.verifyCode(email, code));
      await inTurn(async () => {
        if (opened()) return signedIn().renew(answer);
        if (state.getState().status !== 'signedOut') throw new StoreError('unreadable');
        await stored.create(answer);
        await open();
      });
    },

    /** Erases the account from this phone, pending records too, with or without a connection. */
    signOut: () =>
      inTurn(async () => {
        const tokens = await keychain.tokens.get().catch(() => null);
        await wipe();
        if (tokens) http.send(calls.signOut(tokens.refreshToken)).catch(() => undefined);
      }),

    /** Rejects with 'reauth_required' unless a code was entered in the last five minutes. */
    async deleteAccount() {
      try {
        await signedIn().credentials.send(calls.deleteAccount());
      } catch (error) {
        if (!hasCode(error, 'account_deleted')) throw error;
      }
      await inTurn(wipe);
    },

    /** The way out of 'unreadable'. All that can still be read is kept, and the rest is downloaded again. */
    restoreFromServer: () =>
      inTurn(async () => {
        const found = state.getState().status === 'unreadable' && (await stored.find());
        if (found) await mend(found);
        await open();
      }),

    /** What a download needs for a path such as `/media/rain`, with a token that the server has just accepted. */
    async authorise(path: string) {
      await refreshAccount();
      return { url: services.apiUrl + path, headers: bearer(signedIn().credentials.accessToken()) };
    },

    /** Listens for the account leaving this phone, by signing out or by deletion. */
    onWipe(listener: () => unknown) {
      lifecycle.wipeListeners.add(listener);
      return () => void lifecycle.wipeListeners.delete(listener);
    },
  };
}

export type Session = ReturnType<typeof createSession>;
