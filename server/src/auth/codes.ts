// One-time codes: mailed, stored as an HMAC, good for ten minutes, five tries and one use.
import { randomInt, timingSafeEqual } from 'node:crypto';

import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { after, minute } from '../time';
import { countCodeRequest, uncountCodeRequest } from './codeLimits';

const lifetime = 10 * minute;
const mostTries = 5;

const codeMail = (to: string, code: string) => ({
  to,
  subject: 'Your Middlewater code',
  text: [
    `Your Middlewater code is ${code}`,
    'It works once, for the next ten minutes. Keep it to yourself.',
    "If you didn't ask for it, you can ignore this message.",
  ].join('\n\n'),
});

export async function sendCode(context: Context, email: string, ip: string) {
  const { db, keyring, clock, mailer, tokens } = context;
  await countCodeRequest(context, email, ip);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.send(codeMail(email, code));
  } catch (cause) {
    await uncountCodeRequest(context, email);
    throw new ApiError('mail_unavailable', "We couldn't send the email. Check the address, and try again.", {
      cause,
    });
  }

  // Stored only once it is sent, or the uncounted requests of an outage would be free guesses.
  const fresh = {
    code_hash: tokens.hashCode(email, code),
    tries: 0,
    expires_at: after(clock.now(), lifetime),
  };
  await db.query
    .insertInto('sign_in_codes')
    .values({ email_hash: keyring.lookupHash(email), ...fresh })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(fresh))
    .execute();
}

export async function redeemCode({ db, keyring, clock, tokens }: Context, email: string, code: string) {
  const emailHash = keyring.lookupHash(email);
  const isRight = await db.query.transaction().execute(async (transaction) => {
    // Counting the try locks the row, so guesses that arrive together take turns.
    const live = await transaction
      .updateTable('sign_in_codes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('email_hash', '=', emailHash)
      .where('tries', '<', mostTries)
      .where('expires_at', '>', clock.now())
      .returning('code_hash')
      .executeTakeFirst();
    if (!live || !timingSafeEqual(live.code_hash, tokens.hashCode(email, code))) return false;
    await transaction.deleteFrom('sign_in_codes').where('email_hash', '=', emailHash).execute();
    return true;
  });
  if (!isRight) {
    throw new ApiError(
      'wrong_code',
      "That code isn't right, or has run out. Check it, or ask for a new one.",
    );
  }
}
