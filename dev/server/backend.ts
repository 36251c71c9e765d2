// The server's dev entry: the real server, handed a mail catcher, a fake store and secrets that are no secret.
import cors from '@fastify/cors';

import { startMailCatcher, type MailCatcherOptions } from './mailCatcher';
import { fakePurchaseVerifier } from './purchases.fake';
import { buildServer, type ServerOptions } from '../../server/src/buildServer';
import { systemClock } from '../../server/src/context';
import { smtpMailer } from '../../server/src/mail/smtpMailer';
import { openStorage } from '../../server/src/openStorage';

export const devSecrets = {
  tokenSecret: 'middlewater-development-token-secret',
  dataKey: Buffer.from('middlewater-development-data-key'),
};

export const supportEmail = 'support@middlewater.test';

export interface BackendOptions extends MailCatcherOptions, Partial<Omit<ServerOptions, 'db' | 'keyring'>> {
  databaseUrl: string;
  /** Both ports default to a free one. */
  port?: number;
  /** Loopback, unless a phone on the same network has to reach it. */
  host?: string;
}

const browserAccess = {
  methods: ['GET', 'POST', 'PUT', 'DELETE'],
  exposedHeaders: ['Date', 'Retry-After', 'ETag', 'Content-Range'],
  maxAge: 7200,
};

const errorsOnly = { write: (line: string) => line.includes('"level":50') && process.stderr.write(line) };

export async function startBackend(options: BackendOptions) {
  const { databaseUrl, port = 0, host = '127.0.0.1', inboxPort, printCodes, ...handedIn } = options;
  const clock = handedIn.clock ?? systemClock;
  const started: (() => PromiseLike<unknown>)[] = [];
  async function stop() {
    for (const stopPart of started.splice(0).reverse()) await stopPart();
  }

  try {
    const storage = { ...(await openStorage(databaseUrl, { current: devSecrets.dataKey })), clock };
    started.push(storage.db.close);
    const mail = await startMailCatcher({ inboxPort, printCodes });
    started.push(mail.stop);
    const server = await buildServer({
      mailer: smtpMailer(mail.smtpUrl, 'Middlewater <hello@middlewater.test>'),
      purchases: fakePurchaseVerifier(),
      tokenSecret: devSecrets.tokenSecret,
      supportEmail,
      extend: (app) => void app.register(cors, browserAccess),
      ...handedIn,
      ...storage,
      mediaDir: handedIn.mediaDir ?? `${__dirname}/../../server/media`,
      logStream: handedIn.logStream ?? errorsOnly,
    });
    started.push(() => server.close());
    const address = await server.listen({ port, host });

    const apiUrl = `http://127.0.0.1:${new URL(address).port}`;
    return { apiUrl, inboxUrl: mail.inboxUrl, codeFor: mail.codeFor, mail, storage, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
