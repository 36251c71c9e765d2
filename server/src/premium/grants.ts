// The operator's say over premium. A grant is kept apart from purchases, so that no receipt can undo it.
import { findAccount } from '../account/accounts';
import type { Storage } from '../context';

async function idOf(storage: Storage, email: string) {
  const account = await findAccount(storage, email);
  if (!account) throw new Error('No account has that address. It must sign in once first.');
  return account.id;
}

/** With no `until`, the grant lasts until it is ended. */
export async function grantPremium(storage: Storage, email: string, until: Date | null) {
  const id = await idOf(storage, email);
  await storage.db.asAccount(id, (transaction) =>
    transaction
      .updateTable('accounts')
      .set({ granted: true, granted_until: until })
      .where('id', '=', id)
      .execute(),
  );
}

/** Ends the grant and what has been paid for. Only a newer receipt, or a new grant, brings premium back. */
export async function endPremium(storage: Storage, email: string) {
  const id = await idOf(storage, email);
  const now = storage.clock.now();
  await storage.db.asAccount(id, async (transaction) => {
    await transaction
      .updateTable('accounts')
      .set({ granted: false, granted_until: null, paid_until: null })
      .where('id', '=', id)
      .execute();
    await transaction
      .updateTable('subscriptions')
      .set({ expires_at: now })
      .where('account_id', '=', id)
      .where('expires_at', '>', now)
      .execute();
  });
}
