// A real SMTP server that delivers nothing. It shows its mail on a page, and as JSON at /messages?to=.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { inboxPage, type CaughtMail } from './inboxPage';

export interface MailCatcherOptions {
  inboxPort?: number;
  printCodes?: boolean;
}

export async function startMailCatcher({ inboxPort = 0, printCodes = false }: MailCatcherOptions = {}) {
  const caught: CaughtMail[] = [];
  let down = false;

  /** Oldest first. */
  const messages = (to?: string) => caught.filter((mail) => !to || mail.to === to.trim().toLowerCase());

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(down ? new Error('The mail catcher is down') : undefined),
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address.toLowerCase());
      simpleParser(stream).then(({ subject = '', text = '', replyTo }) => {
        const code = subject.includes('code') ? /\b\d{6}\b/.exec(text)?.[0] : undefined;
        for (const to of recipients) {
          caught.push({
            to,
            replyTo: replyTo?.text,
            subject,
            text,
            code,
            receivedAt: new Date().toISOString(),
          });
          if (printCodes && code) console.log(`Code for ${to}: ${code}`);
        }
        done();
      }, done);
    },
  });
  // A sender that is killed mid-message resets its connection, which is no fault of ours.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const inbox = Fastify({ forceCloseConnections: true });
  inbox.get('/', (_request, reply) => reply.type('text/html; charset=utf-8').send(inboxPage(caught)));
  inbox.get<{ Querystring: { to?: string } }>('/messages', async ({ query }) => messages(query.to));

  async function stop() {
    await Promise.all([inbox.close(), new Promise<void>((closed) => smtp.close(() => closed()))]);
  }

  const inboxUrl = await inbox
    .listen({ port: inboxPort, host: '127.0.0.1' })
    .catch(async (error: unknown) => {
      await stop();
      throw error;
    });

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    inboxUrl,
    messages,
    /** The newest code. It is here by the time that the request for it has been answered. */
    codeFor(email: string) {
      const code = messages(email).findLast((mail) => mail.code)?.code;
      if (!code) throw new Error(`No code has been mailed to ${email}.`);
      return code;
    },
    /** While down, it turns every sender away. */
    setDown(isDown: boolean) {
      down = isDown;
    },
    stop,
  };
}
