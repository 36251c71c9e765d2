// Connects to the database, brings it up to date, and checks that the data key is its own.
import { connect, noTimeout } from './database/connect';
import { migrate } from './database/migrate';
import { openKeyring, type DataKeys } from './encryption/keyring';

export async function openStorage(databaseUrl: string, dataKeys: DataKeys, timeoutMs?: number) {
  const unhurried = await connect(databaseUrl, noTimeout);
  await migrate(unhurried).finally(unhurried.close);

  const db = await connect(databaseUrl, timeoutMs);
  try {
    return { db, keyring: await openKeyring(db, dataKeys) };
  } catch (error) {
    await db.close();
    throw error;
  }
}
