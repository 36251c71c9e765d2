// The release entry. It hands in no purchase verifier, so purchases are refused.
import { buildServer } from './buildServer';
import { systemClock } from './context';
import { exitWith } from './exitWith';
import { smtpMailer } from './mail/smtpMailer';
import { openStorage } from './openStorage';
import { readSettings, serverSettings } from './settings';

async function main() {
  const settings = readSettings(serverSettings, process.env);
  const { db, keyring } = await openStorage(settings.DATABASE_URL, {
    current: settings.DATA_KEY,
    old: settings.OLD_DATA_KEY,
  });
  const server = await buildServer({
    db,
    keyring,
    clock: systemClock,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    tokenSecret: settings.TOKEN_SECRET,
    supportEmail: settings.SUPPORT_EMAIL ?? settings.MAIL_FROM,
    mediaDir: `${__dirname}/../media`,
    trustProxy: settings.TRUST_PROXY,
    logStream: process.stdout,
  });

  let stopping: Promise<void> | undefined;
  function stop() {
    server.log.info('Stopping once the requests in flight are answered');
    stopping ??= server.close().then(db.close).catch(exitWith);
  }
  process.on('SIGTERM', stop).on('SIGINT', stop);
  await server.listen({ port: settings.PORT, host: settings.HOST });
}

main().catch(exitWith);
