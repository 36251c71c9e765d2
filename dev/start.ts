// `npm run dev`: the database, the mail catcher, the API and the app. Ctrl-C stops them all.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { fakeStorePath } from './billing.fake';
import { loadTestLogins, testLogins } from './logins/testLogins';
import { startBackend } from './server/backend';
import { createDatabase } from './server/database';

// DEV_HOST is this computer's address on the network, for trying the app on a phone.
const host = process.env.DEV_HOST ?? '127.0.0.1';
const ports = { app: 8081, api: Number(process.env.PORT ?? 3000), inbox: 8025 };

async function start() {
  const backend = await startBackend({
    databaseUrl: await createDatabase('middlewater_dev'),
    host,
    port: ports.api,
    inboxPort: ports.inbox,
    printCodes: true,
  });
  const apiUrl = `http://${host}:${ports.api}`;
  await loadTestLogins(backend.storage);
  console.log(`App         http://localhost:${ports.app}
Fake store  http://localhost:${ports.app}${fakeStorePath}
Inbox       ${backend.inboxUrl}
API         ${apiUrl}

Sign in with any address. Its code is printed here and shown in the inbox.
${testLogins.map(({ email, about }) => `  ${email} ${about}`).join('\n')}
`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--offline', '--port', String(ports.app)],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_TELEMETRY: '1' },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  await backend.stop();
  process.exitCode = expo.exitCode ?? 0;
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
