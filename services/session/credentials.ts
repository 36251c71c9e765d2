// Makes calls as the signed-in person, with one refresh for any number of 401s.
import type { Tokens } from '@middlewater/core/account';

import { ApiError, hasCode } from '@/services/api/ApiError';
import { calls } from '@/services/api/calls';
import type { Http, Send } from '@/services/api/http';

import type { Keychain } from './keychain';

export interface CredentialListeners {
  onExpired(isExpired: boolean): void;
  onAccountDeleted(): void;
}

const expired = () =>
  new ApiError('unauthorized', 'Please sign in again with a new code. Everything on this phone is safe.');

export function createCredentials(
  http: Http,
  keychain: Keychain,
  stored: Tokens | null,
  { onExpired, onAccountDeleted }: CredentialListeners,
) {
  let tokens = stored;
  let refreshing: Promise<void> | undefined;

  function current() {
    if (!tokens) throw expired();
    return tokens;
  }

  async function replace(fresh: Tokens) {
    tokens = fresh;
    onExpired(false);
    // They work from memory. If they can't be stored, the worst that follows is being asked for a code.
    await keychain.tokens.set(fresh).catch(() => undefined);
  }

  async function refresh(stale: Tokens) {
    try {
      const fresh = await http.send(calls.refresh(stale.refreshToken));
      if (tokens === stale) await replace(fresh);
    } catch (error) {
      if (tokens !== stale) return;
      if (!hasCode(error, 'unauthorized')) throw error;
      // The token is kept, since it is how this phone would learn that the account has been deleted.
      onExpired(true);
      throw expired();
    }
  }

  const sendRefreshing: Send = async (call) => {
    const used = current();
    try {
      return await http.send(call, used.accessToken);
    } catch (error) {
      if (!hasCode(error, 'unauthorized')) throw error;
    }
    if (tokens === used) await (refreshing ??= refresh(used).finally(() => (refreshing = undefined)));
    return http.send(call, current().accessToken);
  };

  const send: Send = (call) =>
    sendRefreshing(call).catch((error: unknown) => {
      if (tokens && hasCode(error, 'account_deleted')) onAccountDeleted();
      throw error;
    });

  return {
    send,
    replace,
    accessToken: () => current().accessToken,
    forget() {
      tokens = null;
    },
  };
}
