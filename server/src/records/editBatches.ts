// Edits that arrive in the same turn of the event loop share a round trip and a commit. None waits for company.
import type { Write } from '@middlewater/core/records/wire';
import DataLoader from 'dataloader';

import type { Context } from '../context';

interface SealedEdit extends Omit<Write, 'data'> {
  account: string;
  session?: string;
  kind: string;
  key: string;
  /** Ciphertext, in base64. A deletion has none. */
  body?: string;
}

// Accounts are locked in the order of their ids, so two batches can't deadlock.
const statement = `
  select place, write_if_current(
    if_signed_in(account, session), $2, $3,
    "baseVersion", kind, key, "mutationId", "updatedAt", supersedes, decode(body, 'base64')
  ) as version
  from json_to_recordset($1) as edit (
    place integer, account uuid, session uuid, "baseVersion" bigint, kind text, key text,
    "mutationId" text, "updatedAt" timestamptz, supersedes text[], body text
  )
  order by account, place`;

/** Loading an edit gives its new version, or null if it was not stored. */
export function editBatches({ db, clock, rateLimits }: Context) {
  async function store(edits: readonly SealedEdit[]) {
    const placed = edits.map((edit, place) => ({ place, ...edit }));
    const { rows } = await db.pool.query<{ place: number; version: number | null }>({
      name: 'write_if_current',
      text: statement,
      values: [JSON.stringify(placed), clock.now(), rateLimits.requestsPerMinute],
    });
    return rows.sort((one, other) => one.place - other.place).map(({ version }) => version);
  }
  return new DataLoader(store, { cache: false, maxBatchSize: 16, batchScheduleFn: setImmediate });
}
