// Mails each support ticket to the operator, from a queue in PostgreSQL that any number of servers share.
import { ticket } from '@middlewater/core/records/activity';
import { sql } from 'kysely';

import { emailOf, ownerOf } from '../account/accounts';
import type { Context, Mail } from '../context';
import type { Transaction } from '../database/connect';
import { hash } from '../encryption/cipher';
import { accountRecords } from '../records/accountRecords';

interface Queued {
  account_id: string;
  key: string;
}

const now = sql<Date>`now()`;

export const ticketsPerDay = 10;

/** A ticket over the limit waits for its turn. The caller holds the account's lock, so no turn is given twice. */
export async function queueTicket(transaction: Transaction, accountId: string, key: string) {
  await sql`
    insert into ticket_mail (account_id, key, turn_at, due_at)
    select ${accountId}, ${key}, turn, turn from greatest(now(), (
      select turn_at + interval '24 hours' from ticket_mail
      where account_id = ${accountId} order by turn_at desc offset ${ticketsPerDay - 1} limit 1
    )) as turn
    on conflict do nothing
  `.execute(transaction);
}

/** Putting a ticket off hides it from other servers, and brings it back if this one dies while sending. */
async function claimNext(transaction: Transaction) {
  const { rows } = await sql<Queued>`
    update ticket_mail set due_at = now() + interval '5 minutes'
    where (account_id, key) = (
      select account_id, key from ticket_mail where due_at <= now() order by due_at limit 1 for update skip locked
    )
    returning account_id, key
  `.execute(transaction);
  return rows[0];
}

/** Undefined when the ticket, or its account, has been deleted since. */
function compose(context: Context, { account_id, key }: Queued) {
  return context.db.asAccount(account_id, async (transaction): Promise<Mail | undefined> => {
    const account = await transaction
      .selectFrom('accounts')
      .selectAll()
      .where('id', '=', account_id)
      .executeTakeFirst();
    if (!account) return undefined;
    const record = await accountRecords(transaction, ownerOf(context, account)).find('tickets', key);
    if (!record?.data) return undefined;

    const { message, createdAt, priority } = ticket.parse(record.data);
    const from = emailOf(context, account);
    const domain = context.supportEmail.replace(/^.*@|>$/g, '');
    return {
      // The same each time, so that a mailbox can drop a repeat. A phone chooses the key, so that alone won't do.
      messageId: `<${hash(`${from} ${key}`).toString('hex', 0, 16)}@${domain}>`,
      to: context.supportEmail,
      replyTo: from,
      subject: `${priority ? '[Priority] ' : ''}Middlewater support request ${key.slice(0, 8)}`,
      text: `From: ${from}\nWritten: ${createdAt}\nTicket: ${key}\n\n${message}`,
    };
  });
}

function setDue({ db }: Context, queued: Queued, due: typeof now | null) {
  return db.asAccount(queued.account_id, (transaction) =>
    transaction
      .updateTable('ticket_mail')
      .set({ due_at: due })
      .where((row) => row.and(queued))
      .execute(),
  );
}

/** Sends what is due. A failure ends the round, and puts that ticket at the back of the queue. */
export async function mailTickets(context: Context) {
  for (;;) {
    const queued = await context.db.acrossAccounts(claimNext);
    if (!queued) return;
    try {
      const mail = await compose(context, queued);
      if (mail) await context.mailer.send(mail);
    } catch (error) {
      await setDue(context, queued, now);
      throw error;
    }
    await setDue(context, queued, null);
  }
}
