// Builds the release server, and runs it and the operator's commands as real processes on loopback.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { devSecrets } from '../../dev/server/backend';

type Settings = Record<string, string | undefined>;

export const run = promisify(execFile);

export const settingsFor = (databaseUrl: string, smtpUrl: string) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Middlewater <hello@middlewater.test>',
  TOKEN_SECRET: devSecrets.tokenSecret,
  DATA_KEY: devSecrets.dataKey.toString('base64'),
  HOST: '127.0.0.1',
  PORT: '0',
});

const only = (settings: Settings): NodeJS.ProcessEnv => ({ NODE_ENV: 'production', ...settings });

/** Resolves once the process has printed its address, and rejects with its output if it exits first. */
export async function startProcess(nodeArguments: string[], settings: Settings) {
  const child = spawn(process.execPath, nodeArguments, { env: only(settings) });
  const exited = once(child, 'close').then(() => child.exitCode);
  let output = '';

  const apiUrl = await new Promise<string>((resolve, reject) => {
    function read(chunk: Buffer) {
      output += chunk;
      const address = /listening at (http:[\d/.:]+)/.exec(output)?.[1];
      if (address) resolve(address);
    }
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then((code) => reject(new Error(`Exit ${code}: ${output}`)), reject);
  });

  return {
    apiUrl,
    output: () => output,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Built outside the repository, which also shows that it needs no node_modules. */
export async function buildRelease() {
  const folder = await mkdtemp(join(tmpdir(), 'middlewater-server-'));
  await run('npm', ['run', 'build', '--', `--outdir=${folder}/dist`], {
    cwd: join(__dirname, '../../server'),
  });
  return {
    mediaDir: `${folder}/media`,
    start: (settings: Settings) => startProcess([`${folder}/dist/main.js`], settings),
    operate: (settings: Settings, ...words: string[]) =>
      run(process.execPath, [`${folder}/dist/operator.js`, ...words], { env: only(settings) }),
    remove: () => rm(folder, { recursive: true }),
  };
}
