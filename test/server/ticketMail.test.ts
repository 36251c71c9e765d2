// How fast tickets reach the operator, and how one that is mailed twice can be told.
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ticketOf, writeOf } from './client';
import { eventually } from './eventually';
import { queryAll } from './postgres';
import { startTestServer } from './testServer';
import { smtpMailer } from '../../server/src/mail/smtpMailer';

const sent = [];
let server;
beforeAll(async () => {
  async function send(mail) {
    if (mail.replyTo) sent.push(mail);
    else await smtpMailer(server.mail.smtpUrl, 'hello@middlewater.test').send(mail);
  }
  server = await startTestServer({ mailer: { send }, supportEmail: 'Support <help@middlewater.test>' });
});
afterAll(() => server.stop());

const query = (statement) => queryAll(server.databaseUrl, statement);
const write = (person, ticket) => person.put(`/tickets/${ticket.id}`, writeOf(ticket));

/** What has been mailed for this person, once nothing is due or being sent. */
async function mailedFor({ email }) {
  const soonDue = `select key from ticket_mail where due_at < now() + interval '1 hour'`;
  await eventually(async () => expect(await query(soonDue)).toEqual([]));
  return sent.filter(({ replyTo }) => replyTo === email);
}

test("an account's tickets are all kept, and mailed ten a day, holding up nobody else's", async () => {
  const [eager, other] = [await server.signIn(), await server.signIn()];
  const messages = Array.from({ length: 23 }, (_, index) => `Question ${index}`);
  for (const message of messages) expect((await write(eager, ticketOf(message))).status).toBe(200);
  await write(other, ticketOf('Just the one'));
  expect(await mailedFor(other)).toHaveLength(1);

  for (const count of [10, 20, 23]) {
    const mailed = await mailedFor(eager);
    expect(mailed.map(({ text }) => text.split('\n').at(-1))).toEqual(messages.slice(0, count));
    await query(
      `update ticket_mail set due_at = due_at - interval '24h', turn_at = turn_at - interval '24h'`,
    );
  }
});

test("a ticket that is mailed again has the same Message-ID, which no other account's can take", async () => {
  const [me, other] = [await server.signIn(), await server.signIn()];
  const ticket = ticketOf('Hello');
  await write(me, ticket);
  await mailedFor(me);
  // As a server leaves it when it is killed just after sending.
  await query(`update ticket_mail set due_at = now() where key = '${ticket.id}'`);
  await write(me, ticketOf('Hello'));
  await write(other, ticket);

  const mailed = [...(await mailedFor(me)), ...(await mailedFor(other))];
  const [first, again, ...others] = mailed.map(({ messageId }) => messageId);
  expect(first).toMatch(/^<\w+@middlewater\.test>$/);
  expect(again).toBe(first);
  expect(new Set([first, ...others]).size).toBe(3);
});
