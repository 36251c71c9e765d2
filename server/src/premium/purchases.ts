// Turns a store's receipt into premium. A subscription belongs to the first account that shows it.
import type { Context } from '../context';
import { ApiError } from '../http/errors';

const refused = (message: string) => new ApiError('purchase_refused', message);

export async function acceptReceipt({ db, keyring, purchases }: Context, accountId: string, receipt: string) {
  if (!purchases) throw refused('Purchases are not available on this server.');
  const purchase = await purchases.verify(receipt).catch((cause: unknown) => {
    throw new ApiError('unavailable', "The store can't be reached just now. Try again shortly.", { cause });
  });
  if (!purchase) throw refused('The store did not accept this receipt.');

  const id_hash = keyring.lookupHash(`subscription ${purchase.subscriptionId}`);
  const statement = { expires_at: purchase.expiresAt, stated_at: purchase.statedAt };

  return db.asAccount(accountId, async (transaction) => {
    await transaction
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', accountId)
      .forNoKeyUpdate()
      .execute();
    await transaction
      .insertInto('subscriptions')
      .values({ id_hash, account_id: accountId, ...statement })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    const own = transaction.selectFrom('subscriptions').where('account_id', '=', accountId);
    const known = await own.select('stated_at').where('id_hash', '=', id_hash).executeTakeFirst();
    if (!known) throw refused('This subscription belongs to another Middlewater account.');
    if (known.stated_at < purchase.statedAt) {
      await transaction.updateTable('subscriptions').set(statement).where('id_hash', '=', id_hash).execute();
    }

    return transaction
      .updateTable('accounts')
      .set({ paid_until: own.select(({ fn }) => fn.max('expires_at').as('latest')) })
      .where('id', '=', accountId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
