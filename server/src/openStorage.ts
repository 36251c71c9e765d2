// Connects to the database, brings it up to date, and checks that the data key is its own.
import { connect } from './database/connect';
import { migrate } from './database/migrate';
import { openKeyring, type DataKeys } from './encryption/keyring';

export async function openStorage(databaseUrl: string, dataKeys: DataKeys) {
  const db = await connect(databaseUrl);
  try {
    await migrate(db);
    return { db, keyring: await openKeyring(db, dataKeys) };
  } catch (error) {
    await db.close();
    throw error;
  }
}
