// Finds, makes and erases the one account that a phone holds. Each is safe to be killed at any step.
import type { Account, SignedIn, User } from '@middlewater/core/account';
import { profile, type Profile } from '@middlewater/core/records/profile';

import { signInProfileName } from '@/services/records/profile';
import { createVault, eraseVaults, markFormat } from '@/services/records/vault';
import type { DataServices } from '@/types/services';

import type { Keychain, VaultSecret } from './keychain';

export const accountName = 'account';

export const accountOf = ({ id, email, createdAt, premium, premiumUntil }: Account): Account => ({
  id,
  email,
  createdAt,
  premium,
  premiumUntil,
});

export const profileOf = (user: User): Partial<Profile> =>
  Object.fromEntries(
    Object.entries(user).filter(([field, value]) => field in profile.shape && value !== null),
  );

export function createStoredAccount({ storage, crypto }: DataServices, keychain: Keychain) {
  const vaultFor = async ({ id, key }: VaultSecret) => createVault(storage, id, await crypto.cipher(key));

  return {
    /** Null when nobody is signed in. It writes nothing. */
    async find() {
      const secret = await keychain.vault.get();
      if (!secret) return null;
      const vault = await vaultFor(secret);
      const [names, tokens] = await Promise.all([vault.names(), keychain.tokens.get()]);
      // iOS keeps the keychain when an app is removed. Whoever installs it again must sign in.
      return names.length > 0 ? { vault, names, tokens } : null;
    },

    /** Storing the key comes last, and is what signs the phone in. */
    async create({ user, accessToken, refreshToken }: SignedIn) {
      const secret = { id: crypto.uuid(), key: await crypto.newKey() };
      const vault = await vaultFor(secret);
      await eraseVaults(storage);
      await markFormat(storage);
      await vault.write(accountName, accountOf(user));
      await vault.write(signInProfileName, profileOf(user));
      await keychain.tokens.set({ accessToken, refreshToken });
      await keychain.vault.set(secret);
    },

    /** Removing the key comes first, and is what signs the phone out. The next sign-in clears any remains. */
    async erase(close: () => Promise<void>) {
      await keychain.vault.remove();
      await close();
      await Promise.allSettled([keychain.tokens.remove(), eraseVaults(storage)]);
    },
  };
}

export type FoundAccount = NonNullable<Awaited<ReturnType<ReturnType<typeof createStoredAccount>['find']>>>;
