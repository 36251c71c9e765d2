// How many codes an email address, and a network, may ask for in any hour.
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Transaction } from '../database/connect';
import { tooMany } from '../http/errors';
import { after, hour } from '../time';

/** One IPv6 subscriber holds a whole /64, so that counts as one network address. */
function networkOf(ip: string) {
  if (!ipaddr.isValid(ip)) return 'network unknown';
  return `network ${ipaddr.process(ip).toByteArray().slice(0, 8).join('.')}`;
}

async function count(transaction: Transaction, subject: Buffer, most: number, now: Date) {
  const { times } = await transaction
    .insertInto('code_requests')
    .values({ subject_hash: subject, times: [now] })
    .onConflict((conflict) =>
      conflict.column('subject_hash').doUpdateSet({
        times: sql`array(select t from unnest(code_requests.times) t where t > ${after(now, -hour)}) || excluded.times`,
      }),
    )
    .returning('times')
    .executeTakeFirstOrThrow();
  if (times.length > most) throw tooMany('codes have been asked for', now, after(times[0] ?? now, hour));
}

/** A refused request is rolled back, so it counts against neither. */
export function countCodeRequest({ db, keyring, clock, rateLimits }: Context, email: string, ip: string) {
  return db.query.transaction().execute(async (transaction) => {
    await count(transaction, keyring.lookupHash(networkOf(ip)), rateLimits.codesPerNetwork, clock.now());
    await count(transaction, keyring.lookupHash(email), rateLimits.codesPerAddress, clock.now());
  });
}

/** For a code that was never sent: retrying through a mail outage must not lock anyone out. */
export async function uncountCodeRequest({ db, keyring }: Context, email: string) {
  await db.query
    .updateTable('code_requests')
    .set({ times: sql`times[:cardinality(times) - 1]` })
    .where('subject_hash', '=', keyring.lookupHash(email))
    .execute();
}
