// DATA_KEY wraps a key for each account, and one more that addresses are looked up with.
import { hmac, newKey, seal, unseal } from './cipher';
import type { Database } from '../database/connect';

export interface DataKeys {
  current: Buffer;
  /** Given only while a rotation is under way. */
  old?: Buffer;
}

interface WrappedKey {
  /** The fingerprint of the data key that wrapped it. */
  wrapped_by: Buffer;
  wrapped_key: Buffer;
}

export type Keyring = Awaited<ReturnType<typeof openKeyring>>;

export const lookupKeyOwner = 'installation';

const fingerprintOf = (dataKey: Buffer) => hmac(dataKey, 'fingerprint').subarray(0, 8);

/** Throws unless these keys open everything in the database. */
export async function openKeyring(db: Database, { current, old }: DataKeys) {
  const dataKeys = old ? [current, old] : [current];
  const fingerprint = fingerprintOf(current);

  function dataKeyWith(wanted: Buffer) {
    const dataKey = dataKeys.find((candidate) => fingerprintOf(candidate).equals(wanted));
    if (!dataKey) throw new Error('DATA_KEY is not the key that this database is encrypted with.');
    return dataKey;
  }

  const wrap = (owner: string, key: Buffer, by: Buffer = fingerprint): WrappedKey => ({
    wrapped_by: by,
    wrapped_key: seal(dataKeyWith(by), owner, key),
  });
  const unwrap = (owner: string, { wrapped_by, wrapped_key }: WrappedKey) =>
    unseal(dataKeyWith(wrapped_by), owner, wrapped_key);

  await db.query
    .insertInto('installation')
    .values(wrap(lookupKeyOwner, newKey()))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const installation = await db.query.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  const lookupKey = unwrap(lookupKeyOwner, installation);

  const leftBehind = await db.acrossAccounts((transaction) =>
    transaction
      .selectFrom('accounts')
      .select('id')
      .where('wrapped_by', 'not in', dataKeys.map(fingerprintOf))
      .limit(1)
      .executeTakeFirst(),
  );
  if (leftBehind)
    throw new Error('A rotation of DATA_KEY is unfinished. Set OLD_DATA_KEY, and run it again.');

  return { fingerprint, wrap, unwrap, lookupHash: (value: string) => hmac(lookupKey, value) };
}
